import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { jumpTo } from '../../../store/readerJumps';
import { toggleBars } from '../../../store/readerSession';
import { useShelf } from '../../../store/shelf';
import { space } from '../../../theme';
import Button from '../../Button';
import { useSession } from '../session';
import useNextVolume from './useNextVolume';

/** The offer while the bars are hidden. It sits in the running head, where it covers no text. */
export default function NextVolumeButton() {
  const t = useT();
  const session = useSession();
  const volumeId = useNextVolume()?.volume.id;
  const isStored = useShelf((shelf) => Boolean(shelf[volumeId]));
  if (!volumeId) return null;
  return (
    <Button
      testID="next-volume-button"
      kind="secondary"
      icon={isStored ? 'book-outline' : 'cloud-download-outline'}
      label={t('reader.nextVolume')}
      style={styles.button}
      onPress={() => (isStored ? jumpTo(session, { volumeId }) : toggleBars(session))}
    />
  );
}

const styles = StyleSheet.create({ button: { marginTop: space.xs, marginEnd: space.sm } });
