import { useT } from '../../i18n';
import { useBook } from '../../store/books';
import { closeOverlay } from '../../store/readerSession';
import Dialog from '../Dialog';
import { useReader, useSession } from './session';
import VolumeChoice from './VolumeChoice';

export default function VolumeSwitcher() {
  const t = useT();
  const session = useSession();
  const book = useBook(useReader((state) => state.stored.book.id));
  const close = () => closeOverlay(session);
  return (
    <Dialog
      title={t('reader.volumes')}
      actions={[{ label: t('common.close'), kind: 'plain', onPress: close }]}
      onClose={close}
    >
      {book.volumes.map((volume) => (
        <VolumeChoice key={volume.id} book={book} volume={volume} />
      ))}
    </Dialog>
  );
}
