// eslint-disable-next-line no-restricted-imports -- This is the one place that guards it.
import { Pressable as Unguarded } from 'react-native';
import { claimTap, isSecondTap } from './taps/guard';

/** A `Pressable` on which a double tap acts once, unless it `repeats`, as a stepper does. */
export default function Pressable({ onPress, repeats, ...props }) {
  function press(event) {
    if (repeats ? !isSecondTap() : claimTap()) onPress(event);
  }
  return <Unguarded onPress={onPress && press} {...props} />;
}
