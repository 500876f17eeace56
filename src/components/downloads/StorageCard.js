import { useT } from '../../i18n';
import { useJobs, useProgress } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { storedBytes, unfinishedBytes } from '../../utils/downloads/records';
import { joinFacts } from '../../utils/text/facts';
import Card from '../Card';
import ListRow from '../ListRow';
import WifiOnlyRow from './WifiOnlyRow';
import { formatSize } from '../books/sizes';

export default function StorageCard() {
  const t = useT();
  const shelf = useShelf();
  const jobs = useJobs();
  const entries = Object.values(shelf);
  const unfinished = useProgress((progress) => unfinishedBytes(jobs, shelf, progress));
  // While files come and go, naming them would make the card jump.
  const isResting = Object.values(jobs).every(({ state }) => state !== 'queued');
  return (
    <Card flush>
      <ListRow
        testID="storage-used"
        icon="server-outline"
        title={t('download.storageUsed', {
          size: formatSize(t, storedBytes(entries) + unfinished),
        })}
        detail={joinFacts([
          t('download.storedVolumes', { count: entries.length }),
          unfinished > 0 &&
            isResting &&
            t('download.unfinished', { size: formatSize(t, unfinished) }),
        ])}
      />
      <WifiOnlyRow />
    </Card>
  );
}
