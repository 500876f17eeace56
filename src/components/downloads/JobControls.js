import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { cancelDownloads, pauseDownloads, useProgress } from '../../store/downloads';
import { space } from '../../theme';
import { downloadBytes } from '../../utils/downloads/records';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import { formatSize, paceFacts } from '../books/sizes';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import { useQueueHold } from './useQueueHold';

export function CancelButton({ id, name, testID }) {
  const t = useT();
  return (
    <IconButton
      testID={testID}
      icon="close-outline"
      tone="muted"
      label={t('download.named', { action: t('common.cancel'), name })}
      onPress={() => cancelDownloads([id])}
    />
  );
}

const PHASE_KEYS = { idle: 'download.queued', verifying: 'download.verifying' };

function stateKeyOf(job, hold, { phase, cause }) {
  if (job.state === 'paused') return 'download.paused';
  if (hold) return hold;
  if (phase !== 'retrying') return PHASE_KEYS[phase];
  return cause === 'busy' ? 'download.serverBusy' : 'download.retrying';
}

/** The bar and the figures of a queued or paused volume. Nothing else redraws as bytes arrive. */
function JobProgress({ job, name, testID }) {
  const t = useT();
  const { id } = job.volume;
  const progress = useProgress((state) => state.get(id)) ?? { phase: 'idle', bytesDone: 0 };
  const hold = useQueueHold(job.state === 'queued');
  const stateKey = stateKeyOf(job, hold, progress);
  const total = downloadBytes(job.volume);
  const { bytesDone, bytesPerSecond } = progress;
  const amount = t('download.amount', {
    done: formatSize(t, bytesDone),
    total: formatSize(t, total),
  });
  const facts = stateKey
    ? [t(stateKey), bytesDone > 0 && amount]
    : [amount, ...paceFacts(t, total - bytesDone, bytesPerSecond)];
  return (
    <View style={styles.progress}>
      <ProgressBar
        fraction={bytesDone / total}
        label={t('download.progress', { name })}
        tone={job.state === 'paused' || hold ? 'control' : 'accent'}
      />
      <AppText testID={testID} variant="detail" tone="muted" style={styles.figures}>
        {joinFacts(facts)}
      </AppText>
    </View>
  );
}

/**
 * A queued or paused volume's progress, beside Pause or Resume, and Cancel. They have a line of
 * their own, so that a second tap on Download lands on neither.
 */
export default function JobControls({ job, name, testIdOf, onResume }) {
  const t = useT();
  const { id } = job.volume;
  const isPaused = job.state === 'paused';
  const action = isPaused ? 'resume' : 'pause';
  return (
    <View style={styles.line}>
      <JobProgress job={job} name={name} testID={testIdOf('status')} />
      <IconButton
        testID={testIdOf(action)}
        icon={isPaused ? 'play-outline' : 'pause-outline'}
        tone="accent"
        label={t('download.named', { action: t(`download.${action}`), name })}
        onPress={isPaused ? onResume : () => pauseDownloads([id])}
      />
      <CancelButton testID={testIdOf('cancel')} id={id} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1, gap: space.xs, marginEnd: space.sm },
  figures: { fontVariant: ['tabular-nums'] },
});
