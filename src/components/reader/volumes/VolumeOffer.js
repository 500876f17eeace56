import { useT } from '../../../i18n';
import { jumpTo, jumpToTarget } from '../../../store/reader/jumps';
import { holdsNumbers } from '../../../store/references';
import { useShelf } from '../../../store/shelf';
import Button from '../../Button';
import VolumeRow from '../../downloads/VolumeRow';
import { useSession } from '../session';

/** Downloads another volume of the book without leaving the page, and then opens it, at the reference `target` if given. */
export default function VolumeOffer({ book, volume, target }) {
  const t = useT();
  const session = useSession();
  const entry = useShelf((shelf) => shelf[volume.id]);
  const isReady = target ? holdsNumbers(entry) : Boolean(entry);
  return isReady ? (
    <Button
      testID={`open-${volume.id}`}
      icon="book-outline"
      label={t('reader.readVolume', volume)}
      onPress={() =>
        target ? jumpToTarget(session, target) : jumpTo(session, { volumeId: volume.id })
      }
    />
  ) : (
    <VolumeRow book={book} volume={volume} />
  );
}
