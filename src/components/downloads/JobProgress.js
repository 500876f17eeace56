import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useProgress } from '../../store/downloads';
import { space } from '../../theme';
import { downloadBytes } from '../../utils/downloads/records';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import { useQueueHold } from './useQueueHold';
import { formatSize, paceFacts } from '../books/sizes';

const PHASE_KEYS = { idle: 'download.queued', verifying: 'download.verifying' };

function stateKeyOf(job, hold, { phase, cause }) {
  if (job.state === 'paused') return 'download.paused';
  if (hold) return hold;
  if (phase !== 'retrying') return PHASE_KEYS[phase];
  return cause === 'busy' ? 'download.serverBusy' : 'download.retrying';
}

/** The bar and the figures of a queued or paused volume. Nothing else redraws as bytes arrive. */
export default function JobProgress({ job, name, style, testID }) {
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
    <View style={[styles.progress, style]}>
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

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  figures: { fontVariant: ['tabular-nums'] },
});
