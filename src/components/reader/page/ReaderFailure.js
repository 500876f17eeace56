import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useT } from '../../../i18n';
import { checkVolume } from '../../../store/downloads';
import { retryOpening } from '../../../store/reader/session';
import { isOwn } from '../../../utils/library/ownPdfs';
import { useReader, useSession } from '../session';
import VolumeNotice from '../volumes/VolumeNotice';

export default function ReaderFailure() {
  const t = useT();
  const session = useSession();
  const { book, volume } = useReader((state) => state.stored);
  const failure = useReader((state) => state.failure);
  const { params } = useRoute();
  const [failedParams] = useState(params);

  // A file that proves damaged leaves the shelf, and this screen gives way to its offer.
  useEffect(() => {
    if (failure !== 'password') checkVolume(volume.id);
  }, [failure, volume.id]);

  // The row's Read button leads to this same screen, where it means another try.
  useEffect(() => {
    if (params !== failedParams) retryOpening(session);
  }, [session, params, failedParams]);

  return (
    <VolumeNotice
      book={book}
      volume={volume}
      icon={failure === 'password' ? 'lock-closed-outline' : 'alert-circle-outline'}
      message={t(
        isOwn(volume) && failure === 'missing' ? 'own.missing' : `reader.failure.${failure}`,
      )}
      action={{ label: t('common.retry'), onPress: () => retryOpening(session) }}
    />
  );
}
