import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, setToastHeight, useToast } from '../store/toast';
import { palettes, radius, space, ThemeContext, TOUCH_TARGET } from '../theme';
import AppText from './AppText';
import Button from './Button';

const SHOWN_MS = { plain: 4000, withAction: 8000 };
/** Clears the tab bar and the Reader's bottom bar. */
const LIFT = 116;

function Message({ toast, isWide }) {
  const { topic, message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownMs = toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain;
    const timer = setTimeout(() => hideToast(toast.topic), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    hideToast(topic);
    action.onPress();
  };
  return (
    <View role="status" style={[styles.toast, isWide && styles.wide]}>
      <View style={styles.message}>
        <AppText>{message}</AppText>
      </View>
      {action ? <Button kind="plain" label={action.label} onPress={act} /> : null}
    </View>
  );
}

/** Later messages stack above an Undo, which stays where it is. Only their buttons take taps. */
export default function Toast() {
  const toasts = useToast((state) => state.toasts);
  const isLowered = useToast((state) => state.isLowered);
  const bottom = useSafeAreaInsets().bottom + (isLowered ? space.lg : LIFT);
  const isWide = isLowered || toasts.some(({ items }) => items);
  return (
    <ThemeContext value={palettes.dark}>
      <View
        testID={toasts.length > 0 ? 'toast' : undefined}
        style={[styles.stack, { bottom }]}
        onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
      >
        {toasts.map((toast) => (
          <Message key={toast.topic} toast={toast} isWide={isWide} />
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignContent: 'center',
    borderRadius: radius.card,
    backgroundColor: palettes.dark.border,
    pointerEvents: 'box-none',
  },
  wide: { width: '100%', maxWidth: 420, minHeight: TOUCH_TARGET + space.md },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
});
