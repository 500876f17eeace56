import NativeSlider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useColors } from '../theme';
import Direction, { useIsRtl } from './Direction';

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
  const held = useRef(false);

  function change(next) {
    onChange(next);
    // A screen reader moves the thumb without holding it, so no release follows.
    if (!held.current) onCommit?.(next);
  }

  function release(last) {
    held.current = false;
    onCommit?.(last);
  }

  return (
    <Direction rtl={false} style={style}>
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
        onSlidingStart={() => (held.current = true)}
        onValueChange={change}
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
