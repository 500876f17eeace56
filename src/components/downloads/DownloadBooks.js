import { useT } from '../../i18n';
import { useCatalog } from '../../store/catalog';
import { useJobs, useUpdates } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { downloadBytes } from '../../utils/downloads/records';
import { sumOf } from '../../utils/numbers';
import Banner from '../Banner';
import { formatSize } from '../books/sizes';
import DownloadButton from './DownloadButton';
import { useDownloadRequest } from './useDownloadRequest';

/** One button that queues each `{ book, volume }` in `wanted`. `labelOf` is given their size. */
function DownloadMany({ wanted, labelOf, testID, ...buttonProps }) {
  const t = useT();
  const { request, refusal } = useDownloadRequest();
  if (wanted.length === 0) return null;
  const bytes = sumOf(wanted, ({ volume }) => downloadBytes(volume));
  return (
    <>
      <DownloadButton
        testID={testID}
        label={labelOf(formatSize(t, bytes))}
        onPress={() => request(wanted)}
        {...buttonProps}
      />
      {refusal ? <Banner danger testID={`${testID}-refusal`} message={refusal} /> : null}
    </>
  );
}

/**
 * Queues the volumes of `books` that are neither stored nor already in the queue. `name` says what
 * they are, such as a section. Other props go to the `Button`.
 */
export function DownloadBooks({ books, name, ...buttonProps }) {
  const t = useT();
  const shelf = useShelf();
  const jobs = useJobs();
  const listings = useCatalog((catalog) => catalog.listings);
  const wanted = books.flatMap(({ volumes }) =>
    volumes.flatMap(({ id }) => (shelf[id] || jobs[id] ? [] : (listings.get(id) ?? []))),
  );
  return (
    <DownloadMany
      icon="cloud-download-outline"
      wanted={wanted}
      labelOf={(size) => t(name ? 'download.books' : 'download.all', { name, size })}
      {...buttonProps}
    />
  );
}

/** Queues every update that waits, or those of one book. */
export function UpdateAll({ bookId, testID = 'update-all' }) {
  const t = useT();
  const wanted = useUpdates().filter(({ book }) => !bookId || book.id === bookId);
  return (
    <DownloadMany
      testID={testID}
      icon="arrow-up-circle-outline"
      wanted={wanted}
      labelOf={(size) => t('download.updateAll', { count: wanted.length, size })}
    />
  );
}
