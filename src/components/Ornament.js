import { StyleSheet, View } from 'react-native';
import { space, useColors } from '../theme';

/** A gold rule with a diamond at its middle. */
export default function Ornament() {
  const { gold } = useColors();
  return (
    <View style={styles.ornament}>
      <View style={[styles.rule, { backgroundColor: gold }]} />
      <View style={[styles.diamond, { borderColor: gold }]} />
      <View style={[styles.rule, { backgroundColor: gold }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: {
    width: '60%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginVertical: space.md,
  },
  rule: { flex: 1, height: 1, opacity: 0.6 },
  diamond: { width: 10, height: 10, borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
