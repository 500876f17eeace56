import { useT } from '../../i18n';
import { usePositions } from '../../store/positions';
import { jumpTo } from '../../store/readerJumps';
import { closeOverlay } from '../../store/readerSession';
import { useShelf } from '../../store/shelf';
import Card from '../Card';
import VolumeRow from '../downloads/VolumeRow';
import Icon from '../Icon';
import ListRow from '../ListRow';
import { useReader, useSession } from './session';

/** A downloaded volume opens where it was left. Any other can be downloaded in place. */
export default function VolumeChoice({ book, volume }) {
  const t = useT();
  const session = useSession();
  const isOpen = useReader((state) => state.stored.volume.id === volume.id);
  const isStored = useShelf((shelf) => Boolean(shelf[volume.id]));
  const page = usePositions((positions) => positions[volume.id]?.page);
  if (!isStored) return <VolumeRow book={book} volume={volume} />;
  return (
    <Card flush selected={isOpen}>
      <ListRow
        testID={`switch-${volume.id}`}
        title={t('reader.volume', volume)}
        detail={
          page ? t('reader.pageOf', { page, pageCount: volume.pageCount }) : t('reader.unread')
        }
        end={isOpen ? <Icon name="checkmark" tone="accent" /> : undefined}
        onPress={() => (isOpen ? closeOverlay(session) : jumpTo(session, { volumeId: volume.id }))}
      />
    </Card>
  );
}
