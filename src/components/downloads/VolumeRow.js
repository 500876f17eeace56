import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useCatalog } from '../../store/catalog';
import { fetchMissingIndexes, useJobs } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { space, TOUCH_TARGET } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { isInQueue } from '../../utils/downloads/groups';
import { downloadBytes, holdsPdf } from '../../utils/downloads/records';
import { isOwn } from '../../utils/library/ownPdfs';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import JobControls from './JobControls';
import OwnPdfRow from './OwnPdfRow';
import { useDownloadRequest } from './useDownloadRequest';
import VolumeActions from './VolumeActions';
import VolumeSeal from './VolumeSeal';
import { titleOf } from '../books/naming';
import { formatSize } from '../books/sizes';

/** By what Download would do, what a volume that is not in the queue says about itself. */
const RESTING_KEYS = {
  start: 'download.notDownloaded',
  update: 'download.updateAvailable',
  finish: 'download.lacksIndex',
};

const TEXT_WIDTH = 72;

function offerOf(entry, job, latest) {
  if (isInQueue(job, entry)) return job.state === 'failed' ? 'retry' : undefined;
  if (!entry) return 'start';
  if (!holdsPdf(entry, latest)) return 'update';
  return latest.index && !entry.indexPath && !job ? 'finish' : undefined;
}

/**
 * A volume's state, and whichever of Download, Pause, Cancel, Read and Delete apply to it. One that
 * the catalog has dropped is requested as given, since its file may still be on the server.
 */
function CatalogVolumeRow({ book, volume }) {
  const t = useT();
  const language = useLanguage();
  const { id, number } = volume;
  const entry = useShelf((shelf) => shelf[id]);
  const anyJob = useJobs((jobs) => jobs[id]);
  const listing = useCatalog((catalog) => catalog.listings.get(id));
  const isDropped = useCatalog(({ status, listings }) => status === 'ready' && !listings.has(id));
  const { request, refusal } = useDownloadRequest();
  const flexBasis = useTextWidth(TEXT_WIDTH);
  const isFocused = useIsFocused();

  const job = isInQueue(anyJob, entry) ? anyJob : undefined;
  const latest = listing ?? job ?? entry ?? { book, volume };
  const offer = offerOf(entry, anyJob, latest.volume);
  // Beside Update, the size is what the tap would fetch.
  const shown = (offer === 'update' ? latest : (entry ?? latest)).volume;
  const restingKey = RESTING_KEYS[offer] ?? (isDropped ? 'download.dropped' : 'download.done');
  const name = t('book.volumeOf', { title: titleOf(book, language), number });
  const failure = job?.error && t(`download.error.${job.error}`);
  const problem = offer && (refusal ?? failure);
  const download = () => request([latest]);
  // A covered screen stays mounted, and can list the same volume as the one in view.
  const testIdOf = (part) => (isFocused ? `${part}-${id}` : undefined);

  return (
    <Card testID={testIdOf('volume')} style={styles.card}>
      <View style={styles.line}>
        <VolumeSeal number={number} stored={Boolean(entry)} />
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant="row">{t('book.volume', { number })}</AppText>
          <AppText variant="detail" tone="muted">
            {joinFacts([
              formatSize(t, downloadBytes(shown)),
              shown.pageCount > 0 && t('book.pages', { count: shown.pageCount }),
            ])}
          </AppText>
          {job || problem ? null : (
            <AppText
              testID={testIdOf('status')}
              variant="caption"
              tone={entry ? 'accent' : 'muted'}
            >
              {t(restingKey)}
            </AppText>
          )}
        </View>
        <VolumeActions {...{ id, name, entry, job, offer, testIdOf }} onDownload={download} />
      </View>
      {job && !offer ? <JobControls {...{ job, name, testIdOf }} onResume={download} /> : null}
      {problem ? <Banner danger testID={testIdOf('status')} message={problem} /> : null}
      {job?.state === 'paused' && refusal ? <Banner danger message={refusal} /> : null}
      {!job && anyJob?.state === 'failed' ? (
        <Banner
          testID={testIdOf('index-failed')}
          message={t('download.indexFailed')}
          action={{ label: t('common.retry'), onPress: fetchMissingIndexes }}
        />
      ) : null}
    </Card>
  );
}

const VolumeRow = (props) =>
  isOwn(props.volume) ? <OwnPdfRow {...props} /> : <CatalogVolumeRow {...props} />;

export default memo(VolumeRow);

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flexGrow: 1, marginStart: space.xs },
});
