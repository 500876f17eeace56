import { StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { jumpTo } from '../../../store/reader/jumps';
import { toggleBars } from '../../../store/reader/session';
import { useShelf } from '../../../store/shelf';
import { space } from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Floating from '../Floating';
import { useReader, useSession, useWholeBook } from '../session';
import VolumeOffer from './VolumeOffer';

/** At the last page, the `{ book, volume }` that follows the open one. Otherwise undefined. */
function useNextVolume() {
  const stored = useReader((state) => state.stored);
  const isAtEnd = useReader((state) => state.hasShownPage && state.page === state.pageCount);
  const book = useWholeBook();
  const volume = book.volumes.find(({ number }) => number > stored.volume.number);
  return isAtEnd && volume ? { book, volume } : undefined;
}

export function NextVolumeOffer() {
  const t = useT();
  const next = useNextVolume();
  const isStored = useShelf((shelf) => Boolean(shelf[next?.volume.id]));
  if (!next) return null;
  if (isStored) {
    return (
      <Floating pill testID="next-volume">
        <VolumeOffer {...next} />
      </Floating>
    );
  }
  return (
    <Floating testID="next-volume" style={styles.offer}>
      <AppText variant="detail" tone="muted" align="center">
        {t('reader.endOfVolume')}
      </AppText>
      <VolumeOffer {...next} />
    </Floating>
  );
}

/** The offer while the bars are hidden. It sits in the running head, where it covers no text. */
export function NextVolumeButton() {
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

const styles = StyleSheet.create({
  offer: { flexShrink: 0, gap: space.sm, padding: space.sm },
  button: { marginTop: space.xs, marginEnd: space.sm },
});
