import { TRANSLATIONS } from '../../data/textCredits';
import { useT } from '../../i18n';
import { chooseTranslation, useTranslationId } from '../../store/quran';
import CardGroup from '../CardGroup';
import Dialog from '../Dialog';

export default function TranslationDialog({ onClose }) {
  const t = useT();
  const chosenId = useTranslationId();
  const options = [null, ...Object.keys(TRANSLATIONS)].map((id) => ({
    value: id,
    label: t(id ? `quran.translator.${id}` : 'quran.arabicOnly'),
    detail: id && t(`texts.language.${TRANSLATIONS[id].language}`),
  }));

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
      <CardGroup
        label={t('quran.translation')}
        options={options}
        value={chosenId}
        onChange={choose}
      />
    </Dialog>
  );
}
