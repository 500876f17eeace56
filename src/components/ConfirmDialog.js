import { useT } from '../i18n';
import Dialog from './Dialog';

/** Asks before an action. It closes itself before calling `onConfirm`. */
export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  ...dialogProps
}) {
  const t = useT();
  const actions = [
    { label: cancelLabel ?? t('common.cancel'), kind: 'plain', onPress: onClose },
    {
      testID: 'confirm',
      label: confirmLabel,
      kind: danger ? 'danger' : 'primary',
      onPress: () => {
        onClose();
        onConfirm();
      },
    },
  ];
  return <Dialog actions={actions} onClose={onClose} {...dialogProps} />;
}
