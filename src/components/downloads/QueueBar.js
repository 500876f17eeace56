import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { cancelDownloads, pauseDownloads, useJobs } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { column, space, useColors } from '../../theme';
import { awaitsPdf } from '../../utils/downloads/groups';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Banner from '../Banner';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import QueuePace from './QueuePace';
import { useDownloadRequest } from './useDownloadRequest';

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
    (job) => (!bookId || job.book.id === bookId) && awaitsPdf(job, shelf[job.volume.id]),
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
});
