import { useState } from 'react';
import { useT } from '../i18n';
import Dialog from './Dialog';

/** A dialog with Cancel and Save. `save` is a set of `Button` props. It asks before losing `edited` text. */
export default function FormDialog({ title, edited, save, onClose, children }) {
  const t = useT();
  const [isLeaving, setLeaving] = useState(false);
  const leave = () => (edited ? setLeaving(true) : onClose());
  const stay = () => setLeaving(false);

  // The question takes this dialog's place, as iOS shows only one at a time.
  if (isLeaving) {
    const answers = [
      { label: t('common.keepEditing'), kind: 'plain', onPress: stay },
      { label: t('common.discard'), kind: 'danger', onPress: onClose },
    ];
    return <Dialog title={t('common.discardTitle')} actions={answers} onClose={stay} />;
  }

  const actions = [
    { label: t('common.cancel'), kind: 'plain', onPress: leave },
    { label: t('common.save'), ...save },
  ];
  return (
    <Dialog title={title} actions={actions} onClose={leave}>
      {children}
    </Dialog>
  );
}
