import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useColors } from '../../theme';
import { sin } from '../../utils/angles';
import Icon from '../Icon';

const [WIDTH, HEIGHT] = [220, 130];
const LAP_MS = 3200;
const STEPS = Array.from({ length: 49 }, (_, step) => step / 48);
const XS = STEPS.map((share) => 86 * sin(share * 360));
const YS = STEPS.map((share) => 36 * sin(share * 720));
const TRACK = XS.map((x, step) => `${x + WIDTH / 2},${YS[step] + HEIGHT / 2}`).join(' ');

/** A phone that travels along a figure of eight, or rests on it for those who reduce motion. */
export default function FigureEight() {
  const { gold } = useColors();
  const [lap] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const motion = Animated.loop(
      Animated.timing(lap, {
        toValue: 1,
        duration: LAP_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    motion.start();
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && motion.stop());
    return motion.stop;
  }, [lap]);

  const along = (outputRange) => lap.interpolate({ inputRange: STEPS, outputRange });
  const transform = [
    { translateX: along(XS) },
    { translateY: along(YS) },
    { rotate: along(XS.map((x) => `${x / 3}deg`)) },
  ];
  return (
    <View aria-hidden testID="figure-eight" style={styles.figure}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Polyline points={TRACK} fill="none" stroke={gold} strokeWidth={2} strokeDasharray="5 5" />
      </Svg>
      <Animated.View style={{ transform }}>
        <Icon name="phone-portrait" size={40} tone="accent" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
