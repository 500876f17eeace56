import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';
import { clamp } from '../utils/numbers';
import { TOUCH_TARGET, useColors } from '../theme';
import Direction, { useIsRtl } from './Direction';
import useSliderHold from './useSliderHold';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * `onChange` follows the thumb, and must update `value`. `onCommit` comes when it is let go.
 * It runs in the layout's direction unless `rtl` is given. `valueText` is the value read aloud.
 */
export default function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  rtl,
  onChange,
  onCommit,
  style,
  testID,
}) {
  const colors = useColors();
  const layoutIsRtl = useIsRtl();
  const { hold, move, release } = useSliderHold({ onChange, onCommit });

  // On iOS the library's name and value never reach its control, so the frame speaks in its place.
  const voiceOver = Platform.OS === 'ios' && {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
    accessibilityActions: ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const next = value + (actionName === 'increment' ? step : -step);
      move(clamp(next, min, max));
    },
  };
  return (
    <Direction rtl={false} style={style} {...voiceOver}>
      <NativeSlider
        testID={testID}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        tapToSeek
        inverted={rtl ?? layoutIsRtl}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onSlidingStart={hold}
        onValueChange={move}
        onSlidingComplete={release}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.control}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </Direction>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
