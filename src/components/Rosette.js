import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useColors } from '../theme';

/** The corners of each star meet the notches of the one around it. */
const HALF_SIDES = [34, 26, 19.9];

/** Nested eight-pointed stars, in gold line. */
export default function Rosette({ size, opacity = 1, style }) {
  const { gold } = useColors();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill="none" stroke={gold} strokeWidth={100 / size} opacity={opacity}>
          <Circle r={48.5} />
          {HALF_SIDES.flatMap((half, ring) =>
            [0, 45].map((turn) => (
              <Rect
                key={`${half} ${turn}`}
                x={-half}
                y={-half}
                width={2 * half}
                height={2 * half}
                transform={`rotate(${turn + ring * 22.5})`}
              />
            )),
          )}
        </G>
      </Svg>
    </View>
  );
}
