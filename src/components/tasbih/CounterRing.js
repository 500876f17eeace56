import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useT } from '../../i18n';
import { countOne } from '../../store/tasbih';
import { radius, space, useColors } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import { counterName } from '../../utils/tasbih/counter';
import AppText from '../AppText';
import Icon from '../Icon';

const SIZE = 220;
const STROKE = 10;
const HALO = 20;
const TRACK = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE };
const CIRCUMFERENCE = 2 * Math.PI * TRACK.r;

/** The name, the ring and the count. All the space around them counts a tap too. */
export default function CounterRing({ counter }) {
  const t = useT();
  const colors = useColors();
  const { id, count, target } = counter;
  const reached = count >= target;
  const tone = reached ? 'goldText' : 'accent';
  const halo = { backgroundColor: reached ? colors.goldFill : colors.selected };
  const { isLow } = useWindowShape();
  const caption = isLow ? styles.beside : styles.stacked;
  return (
    <Pressable
      testID="tasbih-tap"
      role="button"
      style={[styles.area, isLow && styles.low]}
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
            <Svg width={SIZE} height={SIZE} style={styles.ring}>
              <Circle {...TRACK} fill={colors.card} stroke={colors.border} />
              {count > 0 ? (
                <Circle
                  {...TRACK}
                  fill="none"
                  stroke={reached ? colors.gold : colors.accent}
                  strokeLinecap="round"
                  strokeDasharray={[CIRCUMFERENCE * Math.min(1, count / target), CIRCUMFERENCE]}
                />
              ) : null}
            </Svg>
            <AppText
              testID="tasbih-count"
              variant="display"
              size={count < 10_000 ? 56 : 42}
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
    gap: space.lg,
    padding: space.lg,
    userSelect: 'none',
  },
  low: { flexDirection: 'row', paddingTop: 0 },
  beside: { flex: 1 },
  stacked: { alignSelf: 'stretch' },
  halo: {
    width: SIZE + 2 * HALO,
    height: SIZE + 2 * HALO,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { transform: [{ scale: 0.97 }] },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { fontVariant: ['tabular-nums'] },
  target: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
