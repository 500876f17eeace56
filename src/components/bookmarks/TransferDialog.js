import { useState } from 'react';
import { useT } from '../../i18n';
import { exportBookmarks, importBookmarks } from '../../store/bookmarkFile';
import { useHasBookmarks } from '../../store/bookmarks';
import { showToast } from '../../store/toast';
import Banner from '../Banner';
import Button from '../Button';
import Dialog from '../Dialog';

/** Exports the bookmarks to a file, or imports one. It stays open to show a failure. */
export default function TransferDialog({ onClose }) {
  const t = useT();
  const [failure, setFailure] = useState(null);
  const hasAny = useHasBookmarks();

  const exportFile = () =>
    exportBookmarks().then(onClose, () => setFailure(t('bookmarks.exportFailed')));

  async function importFile() {
    setFailure(null);
    try {
      const count = await importBookmarks();
      if (count === null) return;
      showToast(t(count > 0 ? 'bookmarks.imported' : 'bookmarks.importedNone', { count }));
      onClose();
    } catch ({ reason = 'unreadable', values }) {
      setFailure(`${t('bookmarks.importFailed')} ${t(`bookmarks.import.${reason}`, values)}`);
    }
  }

  return (
    <Dialog
      title={t('bookmarks.transfer')}
      message={t('bookmarks.transferAbout')}
      actions={[{ label: t('common.close'), kind: 'plain', onPress: onClose }]}
      onClose={onClose}
    >
      {failure ? <Banner danger message={failure} /> : null}
      <Button
        icon="share-outline"
        label={t('bookmarks.export')}
        disabled={!hasAny}
        onPress={exportFile}
      />
      <Button
        icon="folder-open-outline"
        kind="secondary"
        label={t('bookmarks.import')}
        onPress={importFile}
      />
    </Dialog>
  );
}
