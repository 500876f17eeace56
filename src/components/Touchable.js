import { StyleSheet } from 'react-native';
import Pressable from './Pressable';

/** A `Pressable` that dims while it is pressed or disabled. It is a button unless `role` says otherwise. */
export default function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
