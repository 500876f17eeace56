import { useT } from '../../../i18n';
import { jumpTo } from '../../../store/reader/jumps';
import { useShelf } from '../../../store/shelf';
import Button from '../../Button';
import VolumeRow from '../../downloads/VolumeRow';
import { useSession } from '../session';

/** Downloads another volume of the book without leaving the page, and then opens it, at `target` if given. */
export default function VolumeOffer({ book, volume, target }) {
  const t = useT();
  const session = useSession();
  const isStored = useShelf((shelf) => Boolean(shelf[volume.id]));
  return isStored ? (
    <Button
      testID={`open-${volume.id}`}
      icon="book-outline"
      label={t('reader.readVolume', volume)}
      onPress={() => jumpTo(session, { volumeId: volume.id, ...target })}
    />
  ) : (
    <VolumeRow book={book} volume={volume} />
  );
}
