import { StyleSheet, View } from 'react-native';
import { column, space, useColors } from '../theme';

/** A screen's main actions, kept within reach below its scrolling content. */
export default function Footer({ children }) {
  const colors = useColors();
  return (
    <View style={[styles.edge, { borderColor: colors.border }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
