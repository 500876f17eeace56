import { useT } from '../../i18n';
import { useShelf } from '../../store/shelf';
import { storedBytes } from '../../utils/downloads/records';
import Card from '../Card';
import ListRow from '../ListRow';
import WifiOnlyRow from './WifiOnlyRow';
import { formatSize } from '../books/sizes';

export default function StorageCard() {
  const t = useT();
  const entries = Object.values(useShelf());
  return (
    <Card flush>
      <ListRow
        testID="storage-used"
        icon="server-outline"
        title={t('download.storageUsed', { size: formatSize(t, storedBytes(entries)) })}
        detail={t('download.storedVolumes', { count: entries.length })}
      />
      <WifiOnlyRow />
    </Card>
  );
}
