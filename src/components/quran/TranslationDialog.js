import { StyleSheet, View } from 'react-native';
import { TRANSLATIONS } from '../../data/textCredits';
import { useT } from '../../i18n';
import { chooseTranslation, useTranslationId } from '../../store/quran';
import { space } from '../../theme';
import Card from '../Card';
import Dialog from '../Dialog';
import Icon from '../Icon';
import ListRow from '../ListRow';

export default function TranslationDialog({ onClose }) {
  const t = useT();
  const chosenId = useTranslationId();

  function choose(id) {
    chooseTranslation(id);
    onClose();
  }

  return (
    <Dialog
      title={t('quran.translation')}
      actions={[{ label: t('common.close'), kind: 'plain', onPress: onClose }]}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('quran.translation')} style={styles.choices}>
        {[null, ...Object.keys(TRANSLATIONS)].map((id) => (
          <Card key={id} flush selected={id === chosenId}>
            <ListRow
              role="radio"
              aria-checked={id === chosenId}
              title={t(id ? `quran.translator.${id}` : 'quran.arabicOnly')}
              detail={id && t(`texts.language.${TRANSLATIONS[id].language}`)}
              end={id === chosenId && <Icon name="checkmark" size={18} tone="accent" />}
              onPress={() => choose(id)}
            />
          </Card>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
