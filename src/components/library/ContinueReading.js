import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useVolume } from '../../store/books';
import { usePositions } from '../../store/positions';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import { titleOf } from '../books/naming';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import useOpenReader from '../books/useOpenReader';
import useWhileFocused from '../useWhileFocused';

/** The `{ volumeId, page }` last read in a downloaded volume, or undefined. */
function useLastRead() {
  const shelf = useShelf();
  const positions = useWhileFocused(usePositions);
  const [volumeId] = Object.keys(positions)
    .filter((id) => shelf[id])
    .sort((a, b) => positions[b].updatedAt - positions[a].updatedAt);
  return volumeId && { volumeId, page: positions[volumeId].page };
}

/** Opens the downloaded volume that was read last. It is null when there is none. */
export default function ContinueReading({ style }) {
  const t = useT();
  const language = useLanguage();
  const openReader = useOpenReader({ isAside: true });
  const lastRead = useLastRead();
  const listing = useVolume(lastRead?.volumeId);
  if (!listing) return null;
  const { book, volume } = listing;
  const { page } = lastRead;
  const place = { number: volume.number, page, pageCount: Math.max(page, volume.pageCount) };
  return (
    <Card
      testID="continue-reading"
      style={[styles.card, style]}
      onPress={() => openReader(volume.id)}
    >
      <View style={styles.row}>
        <Icon name="book-outline" size={26} tone="accent" />
        <View style={styles.text}>
          <AppText variant="caption" tone="accent">
            {t('reader.continue')}
          </AppText>
          <AppText variant="row" numberOfLines={2}>
            {titleOf(book, language)}
          </AppText>
          <AppText variant="detail" tone="muted">
            {t(book.volumes.length > 1 ? 'reader.volumeAndPageOf' : 'reader.pageOf', place)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      <View aria-hidden>
        <ProgressBar fraction={page / place.pageCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
