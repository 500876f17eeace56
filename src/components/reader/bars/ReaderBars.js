import { memo, useDeferredValue } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomBar from './BottomBar';
import FloatingStack from './FloatingStack';
import RunningHead from './RunningHead';
import { useReader, useShownView } from '../session';
import TopBar from './TopBar';

/** All that floats over the page. Only this layer gives way to the keyboard, so the page is never resized. */
function Layer({ children }) {
  const insets = useSafeAreaInsets();
  const barsShown = useReader((state) => state.barsShown);
  const isCovered = useReader((state) => state.overlay === 'drawer');
  return (
    <>
      {barsShown ? null : <RunningHead />}
      <KeyboardAvoidingView
        testID="reader-bars"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[StyleSheet.absoluteFill, styles.layer, (!barsShown || isCovered) && styles.hidden]}
      >
        {children}
      </KeyboardAvoidingView>
    </>
  );
}

function ReaderBars() {
  // The bars are built while a PDF page is being drawn. Text is drawn by this thread, and goes first.
  const isPdf = useShownView() === 'pdf';
  const hasShownPage = useReader((state) => state.hasShownPage);
  const isTheirTurn = useDeferredValue(isPdf || hasShownPage, false);
  if (!isTheirTurn) return null;
  return (
    <Layer>
      <TopBar />
      <FloatingStack />
      <BottomBar />
    </Layer>
  );
}

export default memo(ReaderBars);

const styles = StyleSheet.create({
  // If the keyboard leaves too little room, the top bar gives way and the page field stays.
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
