import { useDamageCheck } from '../components/downloads/useDamageCheck';
import NotInLibrary from '../components/library/NotInLibrary';
import BookReader from '../components/reader/BookReader';
import VolumeNotice from '../components/reader/volumes/VolumeNotice';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useVolume } from '../store/books';
import { usePaper } from '../store/reader/preferences';
import { useShelf } from '../store/shelf';
import { palettes, ThemeContext, useColors } from '../theme';
import { isOwn } from '../utils/library/ownPdfs';

/** A link or a bookmark has led to a volume that is not on the device. It opens once it is. */
function VolumeUnavailable({ volumeId }) {
  const t = useT();
  const listed = useVolume(volumeId);
  return listed ? (
    <VolumeNotice {...listed} icon="cloud-download-outline" message={t('reader.notDownloaded')} />
  ) : (
    <Screen title={t('reader.title')}>
      <NotInLibrary message={t(isOwn({ id: volumeId }) ? 'own.missing' : 'reader.unknownVolume')} />
    </Screen>
  );
}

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
