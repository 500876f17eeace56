import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { cancelDownloads, pauseDownloads, useJobs } from '../../store/downloads';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import { awaitsPdf } from '../../utils/downloads/groups';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import QueuePace from './QueuePace';
import { useDownloadRequest } from './useDownloadRequest';
import { joinFacts } from './wording';

const idsOf = (jobs) => jobs.map(({ volume }) => volume.id);

/** Sums up and controls the whole queue, or one book's part of it. Empty when nothing is in it. */
export default function QueueCard({ bookId }) {
  const t = useT();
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
  const counts = ['queued', 'paused', 'failed'].map((state) => {
    const count = inState(state).length;
    return count > 0 && t(`queue.${state}`, { count });
  });

  return (
    <Card testID="queue" style={styles.card}>
      <View>
        <AppText variant="row">{joinFacts(counts)}</AppText>
        {queued.length > 0 ? <QueuePace queued={queued} /> : null}
      </View>
      <View style={styles.buttons}>
        {queued.length > 0 ? (
          <Button
            testID="pause-all"
            kind="secondary"
            icon="pause-outline"
            label={t('queue.pauseAll')}
            style={styles.button}
            onPress={() => pauseDownloads(idsOf(queued))}
          />
        ) : null}
        {stopped.length > 0 ? (
          <Button
            testID="resume-all"
            kind="secondary"
            icon="play-outline"
            label={t(inState('paused').length > 0 ? 'queue.resumeAll' : 'queue.retryAll')}
            style={styles.button}
            onPress={() => request(stopped)}
          />
        ) : null}
        <Button
          testID="cancel-all"
          kind="plain"
          label={t('queue.cancelAll')}
          style={styles.button}
          onPress={() => setAsking(true)}
        />
      </View>
      {refusal && stopped.length > 0 ? <Banner danger message={refusal} /> : null}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
