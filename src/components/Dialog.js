import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRtlLanguage, useLanguage } from '../i18n';
import { radius, space, useColors } from '../theme';
import { useWindowShape } from '../theme/windowShape';
import AppText from './AppText';
import Button from './Button';
import Direction from './Direction';
import Pressable from './Pressable';

const ORIENTATIONS = ['portrait', 'landscape'];

/** What scrolls in a dialog. A rule at its foot shows that there is more than fits. */
function DialogBody({ children }) {
  const colors = useColors();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const borderColor = contentHeight > height + space.xs ? colors.control : 'transparent';
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.body, { borderColor }]}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
    >
      {children}
    </ScrollView>
  );
}

/** A centred dialog, shown while it is mounted. `actions`, a list of `Button` props, stay in view. */
export default function Dialog({ title, message, actions = [], onClose, children }) {
  const colors = useColors();
  const language = useLanguage();
  const { isLow } = useWindowShape();
  // The keyboard pushes a tall dialog up, which must stop short of the status bar.
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop }]}
      >
        <Direction
          lang={language}
          rtl={isRtlLanguage(language)}
          style={[styles.dialog, isLow && styles.low, { backgroundColor: colors.card }]}
        >
          <DialogBody>
            <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.7}>
              {title}
            </AppText>
            {message ? (
              <AppText tone="muted" align="center">
                {message}
              </AppText>
            ) : null}
            {children}
          </DialogBody>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        </Direction>
        {/* It lies beneath the dialog but follows it, since a browser focuses whatever comes first. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { zIndex: 1, width: '92%', maxWidth: 420, maxHeight: '86%', borderRadius: radius.dialog },
  low: { maxWidth: 560, maxHeight: '94%' },
  body: {
    flexGrow: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    // It has the focus when the dialog opens, so that keys scroll it, but it is no control.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: { padding: 20, paddingBottom: space.xs, gap: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: 20,
    paddingTop: space.sm,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});
