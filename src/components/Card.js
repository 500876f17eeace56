import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../theme';
import Touchable from './Touchable';

/** A surface. With `onPress` it is one button, so it must hold no other control. */
export default function Card({ selected, flush, style, ...props }) {
  const colors = useColors();
  const Surface = props.onPress ? Touchable : View;
  const look = {
    backgroundColor: selected ? colors.selected : colors.card,
    borderColor: selected ? colors.accent : colors.border,
  };
  return <Surface style={[styles.card, flush && styles.flush, look, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth, padding: space.lg },
  flush: { padding: 0, overflow: 'hidden' },
});
