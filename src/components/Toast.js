import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../store/toast';
import { palettes, radius, space, ThemeContext, TOUCH_TARGET } from '../theme';
import AppText from './AppText';
import Button from './Button';

const SHOWN_MS = { plain: 4000, withAction: 8000 };
/** Clears the tab bar and the Reader's bottom bar. */
const LIFT = 116;

export default function Toast() {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <ThemeContext value={palettes.dark}>
      <View style={[styles.position, { bottom: insets.bottom + LIFT }]}>
        <View testID="toast" role="status" style={styles.toast}>
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.action ? <Button kind="plain" label={toast.action.label} onPress={act} /> : null}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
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
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
