import { useState } from 'react';
import { useT } from '../../i18n';
import { deleteVolumes } from '../../store/downloads';
import { showToast } from '../../store/toast';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import { formatSize } from '../books/sizes';

/** Deletes volumes after asking. `name` says which, and `bytes` is the space that they take. */
export default function DeleteButton({
  volumeIds,
  name,
  bytes,
  messageKey = 'download.deleteMessage',
  testID,
}) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const remove = () =>
    deleteVolumes(volumeIds).catch(() =>
      showToast(t('download.deleteFailed'), { label: t('common.retry'), onPress: remove }),
    );
  return (
    <>
      <IconButton
        testID={testID}
        icon="trash-outline"
        size={20}
        tone="muted"
        label={t('download.delete', { name })}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <ConfirmDialog
          danger
          title={t('download.deleteTitle', { name })}
          message={t(messageKey, { size: formatSize(t, bytes) })}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
