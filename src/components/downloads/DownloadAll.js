import { useT } from '../../i18n';
import { useJobs } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { downloadBytes } from '../../utils/downloads/records';
import { sumOf } from '../../utils/numbers';
import Banner from '../Banner';
import DownloadButton from './DownloadButton';
import { useDownloadRequest } from './useDownloadRequest';
import { formatSize } from '../books/sizes';

/** Queues the volumes of a set that are neither stored nor already in the queue. */
export default function DownloadAll({ book }) {
  const t = useT();
  const shelf = useShelf();
  const jobs = useJobs();
  const { request, refusal } = useDownloadRequest();
  const rest = book.volumes.filter(({ id }) => !shelf[id] && !jobs[id]);
  if (rest.length === 0) return null;
  return (
    <>
      <DownloadButton
        testID="download-all"
        icon="cloud-download-outline"
        label={t('download.all', { size: formatSize(t, sumOf(rest, downloadBytes)) })}
        onPress={() => request(rest.map((volume) => ({ book, volume })))}
      />
      {refusal ? <Banner danger testID="download-all-refusal" message={refusal} /> : null}
    </>
  );
}
