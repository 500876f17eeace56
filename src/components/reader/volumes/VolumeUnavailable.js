import { useT } from '../../../i18n';
import { useVolume } from '../../../store/books';
import { isOwn } from '../../../utils/library/ownPdfs';
import NotInLibrary from '../../library/NotInLibrary';
import Screen from '../../Screen';
import VolumeNotice from './VolumeNotice';

/** A link or a bookmark has led to a volume that is not on the device. It opens once it is. */
export default function VolumeUnavailable({ volumeId }) {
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
