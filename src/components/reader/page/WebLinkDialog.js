import { Linking } from 'react-native';
import { useT } from '../../../i18n';
import { showToast } from '../../../store/toast';
import AppText from '../../AppText';
import ConfirmDialog from '../../ConfirmDialog';
import { useReader, useSession } from '../session';

export default function WebLinkDialog() {
  const t = useT();
  const session = useSession();
  const url = useReader((state) => state.webLink);
  if (!url) return null;
  return (
    <ConfirmDialog
      title={t('reader.link.title')}
      message={t('reader.link.message')}
      confirmLabel={t('reader.link.open')}
      onConfirm={() => Linking.openURL(url).catch(() => showToast(t('reader.link.failed')))}
      onClose={() => session.setState({ webLink: null })}
    >
      <AppText variant="label" script="latin" align="center" selectable>
        {url}
      </AppText>
    </ConfirmDialog>
  );
}
