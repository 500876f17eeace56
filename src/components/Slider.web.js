import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, useColors } from '../theme';
import { useIsRtl } from './Direction';

/** The browser's own slider, since the package's web version takes no keys. */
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
  const input = useRef(null);

  // React's onChange is the DOM's input event. Only the DOM's change event waits for the release.
  useEffect(() => {
    const element = input.current;
    const commit = () => onCommit?.(element.valueAsNumber);
    element.addEventListener('change', commit);
    return () => element.removeEventListener('change', commit);
  }, [onCommit]);

  return (
    <View style={style}>
      <input
        ref={input}
        type="range"
        data-testid={testID}
        aria-label={label}
        aria-valuetext={valueText}
        dir={(rtl ?? layoutIsRtl) ? 'rtl' : 'ltr'}
        value={value}
        min={min}
        max={max}
        step={step}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        style={{
          width: '100%',
          height: TOUCH_TARGET,
          margin: 0,
          accentColor: colors.accent,
          colorScheme: colors.isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
