import { useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../i18n';
import { closeOverlay } from '../../../store/readerSession';
import { useColors } from '../../../theme';
import { useIsRtl } from '../../Direction';
import DrawerPanel from './DrawerPanel';
import DrawerTabs from './DrawerTabs';
import { useSession } from '../session';

const SLIDE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };
const SLIDE_DISTANCE = 48;

/** It lies inside the Reader, since Android reloads the document when a screen above it closes. */
export default function ReaderDrawer() {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rtl = useIsRtl();
  const session = useSession();
  const [offset] = useState(() => new Animated.Value(rtl ? SLIDE_DISTANCE : -SLIDE_DISTANCE));

  useEffect(() => {
    const slide = Animated.timing(offset, SLIDE);
    slide.start();
    return () => slide.stop();
  }, [offset]);

  const look = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingStart: rtl ? insets.right : insets.left,
    transform: [{ translateX: offset }],
  };
  return (
    <View
      testID="drawer"
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={t('reader.drawer')}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
      onAccessibilityEscape={() => closeOverlay(session)}
    >
      <Animated.View style={[styles.drawer, look]}>
        <DrawerTabs />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <DrawerPanel />
        </KeyboardAvoidingView>
      </Animated.View>
      <Pressable
        testID="close-drawer"
        role="button"
        aria-label={t('common.close')}
        style={styles.fill}
        onPress={() => closeOverlay(session)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flexDirection: 'row' },
  drawer: { width: '82%', maxWidth: 480 },
  fill: { flex: 1 },
});
