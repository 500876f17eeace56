import { useT } from '../../i18n';
import { useReader, useSession } from './session';
import VolumeNotice from './VolumeNotice';

export default function ReaderFailure() {
  const t = useT();
  const session = useSession();
  const { book, volume } = useReader((state) => state.stored);
  const failure = useReader((state) => state.failure);
  return (
    <VolumeNotice
      book={book}
      volume={volume}
      icon={failure === 'password' ? 'lock-closed-outline' : 'alert-circle-outline'}
      message={t(`reader.failure.${failure}`)}
      action={{ label: t('common.retry'), onPress: () => session.setState({ failure: null }) }}
    />
  );
}
