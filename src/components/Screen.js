import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listContent, useColors } from '../theme';
import BackButton from './BackButton';
import Header from './Header';

/**
 * A screen's frame: safe areas, the keyboard, and a header when there is a `title`. Its content
 * scrolls, unless `scroll` is false because the screen brings its own list. `footer` stays put.
 * `readOnly` lets a keyboard scroll content that has no control of its own.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  scroll = true,
  readOnly,
  footer,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.fill, frame]}>
      {title ? (
        <View style={[styles.header, { borderColor: colors.border }]}>
          <Header
            title={title}
            subtitle={subtitle}
            start={tabBarHeight === undefined ? <BackButton /> : null}
            end={actions}
          />
        </View>
      ) : null}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            tabIndex={readOnly ? 0 : undefined}
            contentContainerStyle={listContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: StyleSheet.hairlineWidth, paddingVertical: 2 },
});
