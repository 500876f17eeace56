import { memo } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { palettes, useColors } from '../../theme';

const TICKS = Array.from({ length: 72 }, (_, index) => index * 5);
const POINTS = ['N', 'E', 'S', 'W'];
const FONT = Platform.select({ web: 'sans-serif' });

/** The face of the compass with north at the top, and the needle to the Kaaba at `bearing`. */
function Rose({ bearing, isFacing }) {
  const colors = useColors();
  const needle = isFacing ? colors.accent : colors.gold;
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle
        r={98}
        fill={isFacing ? colors.selected : colors.card}
        stroke={isFacing ? colors.accent : colors.border}
        strokeWidth={isFacing ? 3 : 1}
      />
      {TICKS.map((degrees) => (
        <Line
          key={degrees}
          y1={-93}
          y2={degrees % 30 ? -89 : -85}
          stroke={degrees % 30 ? colors.control : colors.text}
          strokeWidth={degrees % 30 ? 0.5 : 1}
          transform={`rotate(${degrees})`}
        />
      ))}
      {POINTS.map((point, index) => (
        <Text
          key={point}
          y={-72}
          fill={index === 0 ? colors.danger : colors.muted}
          fontFamily={FONT}
          fontSize={11}
          fontWeight="600"
          textAnchor="middle"
          transform={`rotate(${index * 90})`}
        >
          {point}
        </Text>
      ))}
      <Circle r={56} fill="none" stroke={colors.gold} strokeWidth={0.5} opacity={0.6} />
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -41 L6 0 L-6 0 Z" fill={needle} />
        <Path d="M0 24 L6 0 L-6 0 Z" fill={colors.control} opacity={0.5} />
        <Circle r={4} fill={colors.card} stroke={needle} strokeWidth={2} />
        <Circle cy={-56} r={13} fill={palettes.light.card} stroke={needle} strokeWidth={1.5} />
        <Rect x={-7} y={-63} width={14} height={14} rx={1} fill={palettes.light.text} />
        <Rect x={-7} y={-60} width={14} height={2} fill={colors.gold} />
        <Rect x={1.5} y={-55} width={3} height={5} fill={colors.gold} />
      </G>
    </Svg>
  );
}

export default memo(Rose);
