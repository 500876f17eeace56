import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRtlLanguage, useLanguage } from '../i18n';
import { radius, space, useColors } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Direction from './Direction';

const ORIENTATIONS = ['portrait', 'landscape'];

/** A centred dialog, shown while it is mounted. `actions` is a list of `Button` props. */
export default function Dialog({ title, message, actions = [], onClose, children }) {
  const colors = useColors();
  const language = useLanguage();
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
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Direction
          lang={language}
          rtl={isRtlLanguage(language)}
          style={[styles.dialog, { backgroundColor: colors.card }]}
        >
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText tone="muted" align="center">
                {message}
              </AppText>
            ) : null}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} style={styles.action} {...action} />
              ))}
            </View>
          </ScrollView>
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '88%', maxWidth: 420, maxHeight: '86%', borderRadius: radius.dialog },
  content: { padding: 20, gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
