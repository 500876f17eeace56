import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { useProgress } from '../../store/downloads';
import { downloadBytes } from '../../utils/downloads/records';
import { sumOf } from '../../utils/numbers';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import { useQueueHold } from './useQueueHold';
import { formatSize, paceFacts } from '../books/sizes';

/** The bytes that the `queued` jobs have to go, their joint speed and the time left. */
export default function QueuePace({ queued }) {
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

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
