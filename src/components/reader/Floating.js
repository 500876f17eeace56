import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';

/** A surface that floats over the page. A `pill` is one row, as wide as its content. */
export default function Floating({ pill, style, ...viewProps }) {
  const colors = useColors();
  const look = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.surface, pill ? styles.pill : styles.card, look, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderWidth: 1, boxShadow: '0 2px 10px rgba(0, 0, 0, 0.14)' },
  card: { width: '100%', flexShrink: 1, borderRadius: radius.dialog },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: space.xl,
  },
});
