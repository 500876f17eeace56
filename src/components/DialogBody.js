import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, useColors } from '../theme';

/** What scrolls in a dialog. A rule at its foot shows that there is more than fits. */
export default function DialogBody({ children }) {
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

const styles = StyleSheet.create({
  body: {
    flexGrow: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    // It has the focus when the dialog opens, so that keys scroll it, but it is no control.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: { padding: 20, paddingBottom: space.xs, gap: space.md },
});
