import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useT } from '../../i18n';
import { countOne } from '../../store/tasbih';
import { radius, space, useColors } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import { clamp } from '../../utils/numbers';
import { counterName } from '../../utils/tasbih/counter';
import AppText from '../AppText';
import Icon from '../Icon';
import Pressable from '../Pressable';

const SIZE = { min: 144, max: 220 };
/** The height that the rest of the screen needs, upright and on its side. */
const REST_HEIGHT = { tall: 410, low: 240 };
const STROKE = 10;

/** The name, the ring and the count. All the space around them counts a tap too. */
export default function CounterRing({ counter }) {
  const t = useT();
  const colors = useColors();
  const { id, count, target } = counter;
  const reached = count >= target;
  const tone = reached ? 'goldText' : 'accent';
  const { isLow } = useWindowShape();
  const caption = isLow ? styles.beside : styles.stacked;
  const room = useWindowDimensions().height - REST_HEIGHT[isLow ? 'low' : 'tall'];
  const size = clamp(room, SIZE.min, SIZE.max);
  const scale = size / SIZE.max;
  const track = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE };
  const circumference = 2 * Math.PI * track.r;
  const halo = {
    width: size * 1.18,
    height: size * 1.18,
    backgroundColor: reached ? colors.goldFill : colors.selected,
  };
  return (
    <Pressable
      testID="tasbih-tap"
      role="button"
      repeats
      style={[styles.area, { gap: scale < 1 ? space.xs : space.lg }, isLow && styles.low]}
      onPress={() => countOne(id)}
    >
      {({ pressed }) => (
        <>
          <AppText
            variant="title"
            size={22}
            align="center"
            maxFontSizeMultiplier={1.5}
            style={caption}
          >
            {counterName(t, counter)}
          </AppText>
          <View style={[styles.halo, halo, pressed && styles.pressed]}>
            <Svg width={size} height={size} style={styles.ring}>
              <Circle {...track} fill={colors.card} stroke={colors.border} />
              {count > 0 ? (
                <Circle
                  {...track}
                  fill="none"
                  stroke={reached ? colors.gold : colors.accent}
                  strokeLinecap="round"
                  strokeDasharray={[circumference * Math.min(1, count / target), circumference]}
                />
              ) : null}
            </Svg>
            <AppText
              testID="tasbih-count"
              variant="display"
              size={Math.round((count < 10_000 ? 56 : 42) * scale)}
              tone={tone}
              allowFontScaling={false}
              style={styles.count}
            >
              {count}
            </AppText>
            <View style={styles.target}>
              {reached ? <Icon name="checkmark-circle" size={18} tone={tone} /> : null}
              <AppText variant="label" tone={reached ? tone : 'muted'} maxFontSizeMultiplier={1.3}>
                {t('tasbih.ofTarget', { target })}
              </AppText>
            </View>
          </View>
          <AppText variant="detail" tone={reached ? tone : 'muted'} align="center" style={caption}>
            {t(reached ? 'tasbih.reached' : 'tasbih.hint')}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    userSelect: 'none',
  },
  low: { flexDirection: 'row' },
  beside: { flex: 1 },
  stacked: { alignSelf: 'stretch' },
  halo: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { transform: [{ scale: 0.97 }] },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { fontVariant: ['tabular-nums'] },
  target: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
