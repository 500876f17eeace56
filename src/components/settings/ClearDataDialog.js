import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useT } from '../../i18n';
import { discardSharedFiles } from '../../services/sharing';
import { exportBookmarks } from '../../store/bookmarkFile';
import { useHasBookmarks } from '../../store/bookmarks';
import { eraseDownloads } from '../../store/downloads';
import { eraseRecords } from '../../store/persistence/records';
import { say } from '../../store/settings';
import { hideToast, showToast } from '../../store/toast';
import Banner from '../Banner';
import Button from '../Button';
import Dialog from '../Dialog';

export default function ClearDataDialog({ onClose }) {
  const t = useT();
  const navigation = useNavigation();
  const hasBookmarks = useHasBookmarks();
  const [failureKey, setFailureKey] = useState(null);
  const [clearing, setClearing] = useState(false);

  async function clear() {
    setClearing(true);
    try {
      // Files go first: a launch would rebuild the records of any that were left.
      await eraseDownloads();
      discardSharedFiles();
      // Pending alerts follow the stores, and end when these return to their defaults.
      await eraseRecords();
      hideToast();
      showToast(say('settings.cleared'));
      // New tabs hold nothing that was typed or opened in the old ones.
      navigation.getParent().reset({ routes: [{ name: 'Tabs' }] });
    } catch {
      setFailureKey('settings.clearFailed');
      setClearing(false);
    }
  }

  return (
    <Dialog
      title={t('settings.clearTitle')}
      message={t('settings.clearMessage')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), kind: 'plain', onPress: onClose },
        {
          testID: 'confirm',
          label: t('settings.clear'),
          kind: 'danger',
          disabled: clearing,
          onPress: clear,
        },
      ]}
    >
      {failureKey ? <Banner danger message={t(failureKey)} /> : null}
      {hasBookmarks ? (
        <Button
          icon="share-outline"
          kind="secondary"
          label={t('settings.exportFirst')}
          onPress={() => exportBookmarks().catch(() => setFailureKey('bookmarks.exportFailed'))}
        />
      ) : null}
    </Dialog>
  );
}
