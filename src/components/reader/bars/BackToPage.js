import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { findVolume } from '../../../store/books';
import { forgetJumps, jumpBack } from '../../../store/reader/jumps';
import Button from '../../Button';
import IconButton from '../../IconButton';
import Floating from '../Floating';
import { useReader, useSession, useSitting } from '../session';

export default function BackToPage() {
  const t = useT();
  const session = useSession();
  const volumeId = useReader((state) => state.stored.volume.id);
  const place = useSitting((sitting) => sitting.history.at(-1));
  if (!place) return null;
  const label =
    place.volumeId === volumeId
      ? t('reader.backToPage', place)
      : t('reader.backToVolume', { ...place, number: findVolume(place.volumeId)?.volume.number });
  return (
    <Floating pill>
      <Button
        testID="back-to-page"
        kind="plain"
        icon="arrow-undo-outline"
        label={label}
        style={styles.back}
        onPress={() => jumpBack(session)}
      />
      <IconButton
        icon="close"
        size={18}
        tone="muted"
        label={t('reader.stayHere')}
        onPress={() => forgetJumps(session)}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({ back: { flexShrink: 1, paddingEnd: 0 } });
