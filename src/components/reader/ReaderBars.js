import { memo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { jumpToMatch } from '../../store/readerJumps';
import { space } from '../../theme';
import SearchStepper from '../search/SearchStepper';
import BackToPage from './BackToPage';
import BottomBar from './BottomBar';
import DisplayPanel from './DisplayPanel';
import { HEAD_HEIGHT } from './metrics';
import NextVolumeOffer from './NextVolumeOffer';
import RunningHead from './RunningHead';
import { useReader, useSession } from './session';
import TopBar from './TopBar';

/** All that floats over the page. Only this layer gives way to the keyboard, so the page is never resized. */
function ReaderBars() {
  const insets = useSafeAreaInsets();
  const session = useSession();
  const book = useReader((state) => state.stored.book);
  const barsShown = useReader((state) => state.barsShown);
  const overlay = useReader((state) => state.overlay);
  const withBars = !barsShown && styles.hidden;
  const sides = { paddingLeft: insets.left + space.md, paddingRight: insets.right + space.md };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.layer, overlay === 'drawer' && styles.hidden]}
    >
      <View style={withBars}>
        <TopBar />
      </View>
      {barsShown ? null : <RunningHead />}
      <View style={[styles.middle, sides, !barsShown && { marginTop: insets.top + HEAD_HEIGHT }]}>
        {overlay ? null : <NextVolumeOffer />}
        <View style={[styles.aboveBar, withBars]}>
          {overlay === 'display' ? (
            <DisplayPanel />
          ) : (
            <>
              <BackToPage />
              <SearchStepper book={book} onJump={(match) => jumpToMatch(session, match)} />
            </>
          )}
        </View>
      </View>
      <View style={withBars}>
        <BottomBar />
      </View>
    </KeyboardAvoidingView>
  );
}

export default memo(ReaderBars);

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  middle: { flex: 1, paddingVertical: space.sm, overflow: 'hidden', pointerEvents: 'box-none' },
  aboveBar: { flex: 1, justifyContent: 'flex-end', gap: space.sm, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
