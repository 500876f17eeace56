import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Linking } from 'react-native';
import { useT } from '../../i18n';
import { takeBackButton } from '../../services/backButton';
import { colorNotes } from '../../store/noteEditor';
import { askAboutLink, closeOverlay } from '../../store/reader/session';
import { showToast } from '../../store/toast';
import { useColors } from '../../theme';
import AppText from '../AppText';
import ConfirmDialog from '../ConfirmDialog';
import PrintedNumberDialog from './bars/PrintedNumberDialog';
import ReaderDrawer from './drawer/ReaderDrawer';
import QuoteDialog from './quote/QuoteDialog';
import { useReader, useSession } from './session';
import VolumeSwitcher from './volumes/VolumeSwitcher';

function WebLinkDialog() {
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
      onClose={() => askAboutLink(session, null)}
    >
      <AppText variant="label" script="latin" align="center" selectable>
        {url}
      </AppText>
    </ConfirmDialog>
  );
}

/** The drawer and the dialogs. The back button closes whatever is open before it leaves the Reader. */
export default function ReaderOverlays() {
  const session = useSession();
  const overlay = useReader((state) => state.overlay);
  const colors = useColors();

  useFocusEffect(useCallback(() => colorNotes(colors), [colors]));
  useFocusEffect(
    useCallback(
      () => (overlay ? takeBackButton(() => closeOverlay(session)) : undefined),
      [overlay, session],
    ),
  );

  return (
    <>
      {overlay === 'drawer' ? <ReaderDrawer /> : null}
      {overlay === 'volumes' ? <VolumeSwitcher /> : null}
      {overlay === 'numbering' ? <PrintedNumberDialog /> : null}
      {overlay === 'quote' ? <QuoteDialog /> : null}
      <WebLinkDialog />
    </>
  );
}
