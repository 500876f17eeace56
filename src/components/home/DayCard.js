import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { uses24HourClock } from '../../services/clock';
import { useHijriDate } from '../../store/hijri';
import { palettes, radius, space, ThemeContext, useColors } from '../../theme';
import { formatHijriDate } from '../../utils/hijri/format';
import { formatCivilDate, formatClock } from '../../utils/time/format';
import AppText from '../AppText';
import Rosette from '../Rosette';
import Countdown from './Countdown';

const MAX_ROSETTE = 260;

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
              {t('home.next', {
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
  rosette: { position: 'absolute', top: '50%' },
});
