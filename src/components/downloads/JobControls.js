import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { pauseDownloads } from '../../store/downloads';
import { space } from '../../theme';
import IconButton from '../IconButton';
import CancelButton from './CancelButton';
import JobProgress from './JobProgress';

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
      <JobProgress job={job} name={name} testID={testIdOf('status')} style={styles.progress} />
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
  progress: { flex: 1, marginEnd: space.sm },
});
