import { useDamageCheck } from '../components/downloads/useDamageCheck';
import BookReader from '../components/reader/BookReader';
import VolumeUnavailable from '../components/reader/volumes/VolumeUnavailable';
import { usePaper } from '../store/reader/preferences';
import { useShelf } from '../store/shelf';
import { palettes, ThemeContext, useColors } from '../theme';

export default function ReaderScreen({ route }) {
  const { volumeId } = route.params;
  const stored = useShelf((shelf) => shelf[volumeId]);
  const appColors = useColors();
  const isNight = usePaper() === 'night';
  useDamageCheck(stored);
  if (!stored) return <VolumeUnavailable volumeId={volumeId} />;
  return (
    <ThemeContext value={isNight ? palettes.dark : appColors}>
      <BookReader key={stored.book.id} stored={stored} params={route.params} />
    </ThemeContext>
  );
}
