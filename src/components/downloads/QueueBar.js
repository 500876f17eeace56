import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { cancelDownloads, pauseDownloads, useJobs, useProgress } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { column, space, useColors } from '../../theme';
import { isInQueue } from '../../utils/downloads/groups';
import { downloadBytes } from '../../utils/downloads/records';
import { sumOf } from '../../utils/numbers';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Banner from '../Banner';
import { formatSize, paceFacts } from '../books/sizes';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import { useDownloadRequest } from './useDownloadRequest';
import { useQueueHold } from './useQueueHold';

/** The bytes that the `queued` jobs have to go, their joint speed and the time left. */
function QueuePace({ queued }) {
  const t = useT();
  const hold = useQueueHold(true);
  const total = (figure) => (progress) =>
    sumOf(queued, ({ volume }) => progress.get(volume.id)?.[figure] ?? 0);
  const bytesDone = useProgress(total('bytesDone'));
  const bytesPerSecond = useProgress(total('bytesPerSecond'));
  const bytesLeft = sumOf(queued, ({ volume }) => downloadBytes(volume)) - bytesDone;
  return (
    <AppText variant="detail" tone="muted" style={styles.figures}>
      {joinFacts([
        t('download.toGo', { size: formatSize(t, bytesLeft) }),
        ...(hold ? [t(hold)] : paceFacts(t, bytesLeft, bytesPerSecond)),
      ])}
    </AppText>
  );
}

const idsOf = (jobs) => jobs.map(({ volume }) => volume.id);

/**
 * Sums up and controls the whole queue, or one book's part of it, while anything is in it. It is a
 * footer so that its coming and going moves no button from under a finger.
 */
export default function QueueBar({ bookId }) {
  const t = useT();
  const colors = useColors();
  const allJobs = useJobs();
  const shelf = useShelf();
  const { request, refusal } = useDownloadRequest();
  const [asking, setAsking] = useState(false);

  const jobs = Object.values(allJobs).filter(
    (job) => (!bookId || job.book.id === bookId) && isInQueue(job, shelf[job.volume.id]),
  );
  if (jobs.length === 0) return null;
  const inState = (state) => jobs.filter((job) => job.state === state);
  const queued = inState('queued');
  const stopped = jobs.filter((job) => job.state !== 'queued');
  const anyPaused = inState('paused').length > 0;
  const counts = ['queued', 'paused', 'failed'].map((state) => {
    const count = inState(state).length;
    return count > 0 && t(`queue.${state}`, { count });
  });

  return (
    <View testID="queue" style={{ backgroundColor: colors.selected }}>
      <View style={styles.bar}>
        <View style={styles.text}>
          <AppText variant="label">{joinFacts(counts)}</AppText>
          {queued.length > 0 ? <QueuePace queued={queued} /> : null}
        </View>
        {stopped.length > 0 ? (
          <IconButton
            testID="resume-all"
            icon={anyPaused ? 'play-outline' : 'refresh-outline'}
            tone="accent"
            label={t(anyPaused ? 'queue.resumeAll' : 'queue.retryAll')}
            onPress={() => request(stopped)}
          />
        ) : null}
        {queued.length > 0 ? (
          <IconButton
            testID="pause-all"
            icon="pause-outline"
            tone="accent"
            label={t('queue.pauseAll')}
            onPress={() => pauseDownloads(idsOf(queued))}
          />
        ) : null}
        <IconButton
          testID="cancel-all"
          icon="close-outline"
          tone="muted"
          label={t('queue.cancelAll')}
          onPress={() => setAsking(true)}
        />
      </View>
      {refusal && stopped.length > 0 ? (
        <Banner danger message={refusal} style={styles.refusal} />
      ) : null}
      {asking ? (
        <ConfirmDialog
          danger
          title={t('queue.cancelTitle', { count: jobs.length })}
          message={t('queue.cancelMessage')}
          confirmLabel={t('queue.cancelAll')}
          cancelLabel={t('queue.keep')}
          onConfirm={() => cancelDownloads(idsOf(jobs))}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  text: { flex: 1 },
  refusal: { marginHorizontal: space.lg, marginBottom: space.sm },
  figures: { fontVariant: ['tabular-nums'] },
});
