import { useState } from 'react';
import { useT } from '../../../i18n';
import { MAX_PRINTED } from '../../../store/numbering';
import { closeOverlay, setPrintedNumber } from '../../../store/reader/session';
import { parsePage } from '../../../utils/reader/typedPage';
import Dialog from '../../Dialog';
import TextField from '../../TextField';
import { useReader, useSession } from '../session';

/** "This page is printed N": numbers the pages of a file that brings no printed numbers. */
export default function PrintedNumberDialog() {
  const t = useT();
  const session = useSession();
  const page = useReader((state) => state.page);
  const label = useReader((state) => state.label);
  const isNumbered = useReader((state) => state.isNumberedByHand);
  const [typed, setTyped] = useState(label ?? '');
  const [isInvalid, setInvalid] = useState(false);
  const close = () => closeOverlay(session);

  function finish(printed) {
    setPrintedNumber(session, printed);
    close();
  }

  function save() {
    const printed = parsePage(typed, MAX_PRINTED);
    if (printed) finish(printed);
    else setInvalid(true);
  }

  const remove = { label: t('reader.numbering.remove'), kind: 'danger', onPress: () => finish() };
  return (
    <Dialog
      title={t('reader.numbering')}
      message={t('reader.numbering.message', { page })}
      onClose={close}
      actions={[
        { label: t('common.cancel'), kind: 'plain', onPress: close },
        { testID: 'numbering-save', label: t('common.save'), onPress: save },
        ...(isNumbered ? [remove] : []),
      ]}
    >
      <TextField
        testID="numbering-field"
        label={t('reader.numbering.field')}
        error={isInvalid && t('reader.numbering.invalid', { max: MAX_PRINTED })}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        maxLength={40}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setInvalid(false);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
