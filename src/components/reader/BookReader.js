import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useT } from '../../i18n';
import { useStayAwake } from '../../services/keepAwake';
import { createSitting, jumpToTarget, settleOpening } from '../../store/reader/jumps';
import { useChosenView, usePaper, useReaderLook } from '../../store/reader/preferences';
import { createSession, findOpeningPlace, loadIndex, openIndex } from '../../store/reader/session';
import { endSearch, refreshSearch } from '../../store/bookSearch';
import { useShelf } from '../../store/shelf';
import { showToast } from '../../store/toast';
import { useColors } from '../../theme';
import { PAPERS } from '../../theme/papers';
import { NO_LINK, targetOfLink } from '../../utils/reader/target';
import Loading from '../Loading';
import ReaderBars from './bars/ReaderBars';
import PageSurface from './page/PageSurface';
import ReaderFailure from './page/ReaderFailure';
import { paletteOn } from './look';
import ReaderOverlays from './ReaderOverlays';
import { SessionContext, useReader } from './session';

/** The steps around the first page: find it, settle the link that led to it, then load the index. */
function useOpening(session, link, { book, indexPath }) {
  const t = useT();
  const navigation = useNavigation();
  const hasShownPage = useStore(session, (state) => state.hasShownPage);
  const wantsText = useChosenView(book.id) === 'text';
  const sayFileChanged = useEffectEvent(() => showToast(t('reader.fileChanged')));

  useEffect(() => {
    if (session.getState().isPlaceKnown) return;
    findOpeningPlace(session).then((isLost) => isLost && sayFileChanged());
  }, [session]);

  useEffect(() => {
    if (wantsText && indexPath) openIndex(session);
  }, [session, wantsText, indexPath]);

  useEffect(() => {
    if (hasShownPage) settleOpening(session);
  }, [session, hasShownPage]);

  useEffect(() => {
    if (!hasShownPage || !link) return;
    if (link !== session.getState().target) jumpToTarget(session, link);
    // The address loses its place, so that a reload comes back to the last page read.
    navigation.setParams(NO_LINK);
  }, [session, navigation, hasShownPage, link]);

  // An index downloads after its PDF, so it can arrive while the volume is being read. A damaged
  // one can go before the first page, and must not be awaited for ever.
  useEffect(() => {
    const isAwaited = session.getState().indexStatus === 'pending';
    if (hasShownPage && (indexPath || isAwaited)) loadIndex(session);
  }, [session, hasShownPage, indexPath]);
}

/** Darkens the whole Reader, below what the phone's own brightness allows. */
function Dimmer() {
  const brightness = useReaderLook((look) => look.brightness);
  if (brightness === 100) return null;
  const backgroundColor = `rgba(0, 0, 0, ${(100 - brightness) / 100})`;
  return (
    <View testID="dimmer" style={[StyleSheet.absoluteFill, styles.dimmer, { backgroundColor }]} />
  );
}

/** Suits what lies behind it: the top bar, or else the paper. Hiding it would resize the page. */
function ReaderStatusBar() {
  const barColors = useColors();
  const paperColors = paletteOn(usePaper());
  const barsShown = useReader((state) => state.barsShown);
  const { isDark } = barsShown ? barColors : paperColors;
  return useIsFocused() ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}

function VolumeReader({ stored, link, sitting }) {
  const [session] = useState(() =>
    createSession({ stored, sitting, target: link ?? sitting.getState().arrival }),
  );
  const failure = useStore(session, (state) => state.failure);
  const isPlaceKnown = useStore(session, (state) => state.isPlaceKnown);
  const backgroundColor = PAPERS[usePaper()].color;
  useOpening(session, link, stored);
  useStayAwake(!failure);
  return (
    <SessionContext value={session}>
      {failure ? (
        <ReaderFailure />
      ) : (
        <View role="main" style={[styles.reader, { backgroundColor }]}>
          {isPlaceKnown ? <PageSurface /> : <Loading />}
          <ReaderBars />
          <ReaderOverlays />
          <Dimmer />
        </View>
      )}
      <ReaderStatusBar />
    </SessionContext>
  );
}

/** The search lasts as long as the book is open, and never shows the results of other files. */
function useCurrentSearch(volumeId) {
  useEffect(() => endSearch, []);
  useEffect(() => {
    refreshSearch(volumeId);
    return useShelf.subscribe(() => refreshSearch(volumeId));
  }, [volumeId]);
}

/** Keeps the history of jumps while one volume of a book replaces another. */
export default function BookReader({ stored, params }) {
  const navigation = useNavigation();
  const [sitting] = useState(() => createSitting(navigation.setParams));
  const link = useMemo(() => targetOfLink(params), [params]);
  useCurrentSearch(stored.volume.id);
  const file = `${stored.volume.id} ${stored.localPath}`;
  return <VolumeReader key={file} stored={stored} link={link} sitting={sitting} />;
}

const styles = StyleSheet.create({
  dimmer: { pointerEvents: 'none' },
  reader: { flex: 1, overflow: 'hidden' },
});
