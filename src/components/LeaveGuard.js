import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useT } from '../i18n';
import ConfirmDialog from './ConfirmDialog';

/** Asks before a screen with `unsaved` changes is left, and leaves it once it is `done`. */
export default function LeaveGuard({ unsaved, done }) {
  const t = useT();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(unsaved && !done, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      danger
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
