import DuaText from '../components/duas/DuaText';
import FavoriteStar from '../components/duas/FavoriteStar';
import EmptyState from '../components/EmptyState';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import useContent from '../components/useContent';
import { useLanguage, useT } from '../i18n';
import { loadDua } from '../services/texts';

export default function DuaReaderScreen({ navigation, route }) {
  const t = useT();
  const language = useLanguage();
  const { data: dua, retry } = useContent(loadDua, route.params.duaId);

  if (!dua) {
    return (
      <Screen scroll={false} title={t('duas.title')}>
        {dua === null ? (
          <EmptyState
            icon="document-text-outline"
            message={t('duas.noSuchDua')}
            action={{ label: t('duas.all'), onPress: () => navigation.popTo('Duas') }}
          />
        ) : (
          <PendingContent retry={retry} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      title={dua.title[language]}
      subtitle={t(`tradition.${dua.tradition}`)}
      actions={<FavoriteStar dua={dua} testID="dua-star" />}
    >
      <DuaText key={dua.id} dua={dua} />
    </Screen>
  );
}
