import { memo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomBar from './BottomBar';
import FloatingStack from './FloatingStack';
import RunningHead from './RunningHead';
import { useReader } from './session';
import TopBar from './TopBar';

/** All that floats over the page. Only this layer gives way to the keyboard, so the page is never resized. */
function ReaderBars() {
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
        <TopBar />
        <FloatingStack />
        <BottomBar />
      </KeyboardAvoidingView>
    </>
  );
}

export default memo(ReaderBars);

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
