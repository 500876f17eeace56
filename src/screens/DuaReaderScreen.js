import { useState } from 'react';
import DuaText from '../components/duas/DuaText';
import FavoriteStar from '../components/duas/FavoriteStar';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import useContent from '../components/useContent';
import { useLanguage, useT } from '../i18n';
import { loadDua } from '../services/texts';
import { saveDuaLine } from '../store/duas';

/** A dua of more lines than this has a button that leads back to its start. */
const SHORT_DUA = 8;

export default function DuaReaderScreen({ navigation, route }) {
  const t = useT();
  const language = useLanguage();
  const { data: dua, retry } = useContent(loadDua, route.params.duaId);
  const [readings, setReadings] = useState(0);

  function restart() {
    saveDuaLine(dua.id, 0);
    setReadings(readings + 1);
  }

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
      actions={
        <>
          {dua.lines.length > SHORT_DUA ? (
            <IconButton
              testID="dua-restart"
              icon="arrow-up-outline"
              label={t('duas.restart')}
              onPress={restart}
            />
          ) : null}
          <FavoriteStar dua={dua} testID="dua-star" />
        </>
      }
    >
      <DuaText key={`${dua.id} ${readings}`} dua={dua} />
    </Screen>
  );
}
