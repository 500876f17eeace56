import { useState } from 'react';
import { useT } from '../../i18n';
import { exportBookmarks, importBookmarks } from '../../store/bookmarkFile';
import { useHasBookmarks } from '../../store/bookmarks';
import Banner from '../Banner';
import Button from '../Button';
import Dialog from '../Dialog';

/**
 * Exports the bookmarks to a file, or imports one, and shows the outcome. It never closes itself:
 * on iOS, closing a dialog under a share sheet or a picker leaves its picture over the app.
 */
export default function TransferDialog({ onClose }) {
  const t = useT();
  const [outcome, setOutcome] = useState(null);
  const hasAny = useHasBookmarks();

  function exportFile() {
    setOutcome(null);
    exportBookmarks().catch(() =>
      setOutcome({ danger: true, message: t('bookmarks.exportFailed') }),
    );
  }

  async function importFile() {
    setOutcome(null);
    try {
      const count = await importBookmarks();
      if (count === null) return;
      setOutcome({
        message: t(count > 0 ? 'bookmarks.imported' : 'bookmarks.importedNone', { count }),
      });
    } catch ({ reason = 'unreadable', values }) {
      const cause = t(`bookmarks.import.${reason}`, values);
      setOutcome({ danger: true, message: `${t('bookmarks.importFailed')} ${cause}` });
    }
  }

  return (
    <Dialog
      title={t('bookmarks.transfer')}
      message={t('bookmarks.transferAbout')}
      actions={[{ label: t('common.close'), kind: 'plain', onPress: onClose }]}
      onClose={onClose}
    >
      {outcome ? <Banner {...outcome} /> : null}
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
