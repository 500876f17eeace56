import { useState } from 'react';
import { useT } from '../../i18n';
import { parseWholeNumber } from '../../utils/text/digits';
import Dialog from '../Dialog';
import TextField from '../TextField';

/** Asks for the number of one of `count` ayat. */
export default function AyahDialog({ count, onGo, onClose }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const ayah = parseWholeNumber(typed);
  const exists = ayah >= 1 && ayah <= count;
  const go = () => (exists ? onGo(ayah) : setTried(true));
  const actions = [
    { label: t('common.cancel'), kind: 'plain', onPress: onClose },
    { label: t('quran.go'), testID: 'ayah-go', onPress: go },
  ];
  return (
    <Dialog title={t('quran.goToAyah')} actions={actions} onClose={onClose}>
      <TextField
        testID="ayah-number"
        label={t('quran.ayahNumber', { count })}
        error={hasTried && !exists && t('quran.ayahRange', { count })}
        autoFocus
        inputMode="numeric"
        enterKeyHint="go"
        maxLength={12}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Dialog>
  );
}
