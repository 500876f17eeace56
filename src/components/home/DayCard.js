import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { uses24HourClock } from '../../services/clock';
import { useHijriDate } from '../../store/hijri';
import { useClockValue } from '../../store/today';
import { palettes, radius, space, ThemeContext, useColors } from '../../theme';
import { formatHijriDate } from '../../utils/hijri/format';
import { formatCivilDate, formatClock, formatCountdown } from '../../utils/time/format';
import { MINUTE_MS, SECOND_MS } from '../../utils/time/units';
import AppText from '../AppText';
import Rosette from '../Rosette';

const MAX_ROSETTE = 260;

/** The only part of Home that renders each second, and only while Home is in view. */
function Countdown({ until }) {
  const stepMs = useIsFocused() ? SECOND_MS : MINUTE_MS;
  const text = useClockValue((now) => formatCountdown(until - now), stepMs);
  return (
    <AppText
      testID="countdown"
      role="timer"
      size={44}
      maxFontSizeMultiplier={1.2}
      style={styles.countdown}
    >
      {text}
    </AppText>
  );
}

/** Both dates, and the `next` prayer with its countdown when there is one. */
export default function DayCard({ civilDate, hijriCivilDate, next, zone }) {
  const t = useT();
  const { isDark, selected, accent } = useColors();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_ROSETTE, Math.min(width, height) * 0.54);
  const hijriDate = useHijriDate(hijriCivilDate);
  return (
    // The card is deep green in both themes, so its text is always the dark theme's.
    <ThemeContext value={palettes.dark}>
      <View style={[styles.card, { backgroundColor: isDark ? selected : accent }]}>
        <Rosette
          size={size}
          opacity={0.4}
          style={[styles.rosette, { end: -size / 2, marginTop: -size / 2 }]}
        />
        <View>
          <AppText testID="hijri-date" role="heading" variant="title" tone="goldText">
            {formatHijriDate(t, hijriDate)}
          </AppText>
          <AppText testID="civil-date" variant="detail">
            {formatCivilDate(t, civilDate)}
          </AppText>
        </View>
        {next ? (
          <View>
            <AppText testID="next-prayer" variant="row">
              {t(next.date < civilDate ? 'home.next.lastNight' : 'home.next', {
                name: t(`prayer.time.${next.name}`),
                time: formatClock(next.at, zone, uses24HourClock()),
              })}
            </AppText>
            <Countdown until={next.at} />
          </View>
        ) : null}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingHorizontal: 20,
    paddingVertical: space.lg,
    borderRadius: radius.dialog,
    overflow: 'hidden',
  },
  countdown: { fontWeight: '300', lineHeight: 52, fontVariant: ['tabular-nums'] },
  rosette: { position: 'absolute', top: '50%' },
});
