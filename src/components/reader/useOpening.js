import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useT } from '../../i18n';
import { followLink } from '../../store/readerJumps';
import { followEarlierPlace, loadIndex } from '../../store/readerSession';
import { showToast } from '../../store/toast';

/** The steps around the first page: find it in an updated file, settle a link, then load the index. */
export default function useOpening(session, linkedPage, indexPath) {
  const t = useT();
  const navigation = useNavigation();
  const hasShownPage = useStore(session, (state) => state.hasShownPage);
  const sayFileChanged = useEffectEvent(() => showToast(t('reader.fileChanged')));

  useEffect(() => {
    if (!session.getState().earlierPlace) return;
    followEarlierPlace(session).then(({ fromEarlierFile }) => fromEarlierFile && sayFileChanged());
  }, [session]);

  useEffect(() => {
    if (!hasShownPage || linkedPage === undefined) return;
    followLink(session, linkedPage);
    // The address loses its page, so that a reload comes back to the last page read.
    navigation.setParams({ page: undefined });
  }, [session, navigation, hasShownPage, linkedPage]);

  // An index downloads after its PDF, so it can arrive while the volume is being read.
  useEffect(() => {
    if (hasShownPage && indexPath) loadIndex(session);
  }, [session, hasShownPage, indexPath]);
}
