import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import { isOwn } from '../../utils/library/ownPdfs';
import AppText from '../AppText';
import VolumeRow from '../downloads/VolumeRow';

/**
 * Names a volume above its bookmarks, and offers it again once it has been deleted. If the catalog
 * has dropped it, the offer is of the file that the bookmarks remember.
 */
export default function VolumeHeading({ book, volume }) {
  const t = useT();
  const isDownloaded = useShelf((shelf) => volume.id in shelf);
  if (!isDownloaded) {
    return (
      <View style={styles.offer}>
        <VolumeRow book={book} volume={volume} />
      </View>
    );
  }
  if (isOwn(volume)) return null;
  return (
    <AppText role="heading" aria-level={3} variant="label" tone="muted" style={styles.name}>
      {t('book.volume', { number: volume.number })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  offer: { paddingBottom: space.sm },
});
