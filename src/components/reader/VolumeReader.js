import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStayAwake } from '../../services/keepAwake';
import { usePaper } from '../../store/readerPreferences';
import { createSession } from '../../store/readerSession';
import { PAPERS } from '../../theme/papers';
import Dimmer from './display/Dimmer';
import PageSurface from './page/PageSurface';
import ReaderBars from './bars/ReaderBars';
import ReaderFailure from './page/ReaderFailure';
import ReaderOverlays from './ReaderOverlays';
import ReaderStatusBar from './bars/ReaderStatusBar';
import { SessionContext } from './session';
import useOpening from './useOpening';

export default function VolumeReader({ stored, linkedPage, visit }) {
  const [session] = useState(() => createSession({ stored, linkedPage, visit }));
  const failure = useStore(session, (state) => state.failure);
  const isPlaceKnown = useStore(session, (state) => state.earlierPlace === null);
  const backgroundColor = PAPERS[usePaper()].color;
  useOpening(session, linkedPage, stored.indexPath);
  useStayAwake(!failure);
  return (
    <SessionContext value={session}>
      {failure ? (
        <ReaderFailure />
      ) : (
        <View role="main" style={[styles.reader, { backgroundColor }]}>
          {isPlaceKnown ? <PageSurface /> : null}
          <ReaderBars />
          <ReaderOverlays />
          <Dimmer />
        </View>
      )}
      <ReaderStatusBar />
    </SessionContext>
  );
}

const styles = StyleSheet.create({ reader: { flex: 1, overflow: 'hidden' } });
