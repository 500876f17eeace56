import { View } from 'react-native';
import { TOUCH_TARGET, useColors } from '../theme';
import { useIsRtl } from './Direction';
import useSliderHold from './useSliderHold';

const THUMB =
  'appearance: none; width: 18px; height: 18px; border: 0; border-radius: 50%; background: currentColor';
/** Only a style sheet reaches the thumb. */
const THUMB_RULES = `.slider::-webkit-slider-thumb {${THUMB}} .slider::-moz-range-thumb {${THUMB}}`;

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
  const isRtl = rtl ?? layoutIsRtl;
  const { hold, move, release } = useSliderHold({ onChange, onCommit });
  const filled = `${((value - min) / (max - min)) * 100}%`;
  const track = `linear-gradient(to ${isRtl ? 'left' : 'right'}, ${colors.accent} ${filled}, ${colors.control} ${filled})`;
  const letGo = (event) => release(event.target.valueAsNumber);
  return (
    <View style={style}>
      <style href="slider" precedence="default">
        {THUMB_RULES}
      </style>
      <input
        className="slider"
        type="range"
        data-testid={testID}
        aria-label={label}
        aria-valuetext={valueText}
        dir={isRtl ? 'rtl' : 'ltr'}
        value={value}
        min={min}
        max={max}
        step={step}
        onPointerDown={hold}
        onChange={(event) => move(event.target.valueAsNumber)}
        onPointerUp={letGo}
        onPointerCancel={letGo}
        style={{
          width: '100%',
          height: TOUCH_TARGET,
          margin: 0,
          appearance: 'none',
          touchAction: 'pan-y',
          color: colors.accent,
          background: `${track} center / 100% 3px no-repeat`,
        }}
      />
    </View>
  );
}
