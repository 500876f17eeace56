import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { uses24HourClock } from '../../services/clock';
import { useHijriDate } from '../../store/hijri';
import { palettes, radius, space, ThemeContext, useColors } from '../../theme';
import { formatHijriDate } from '../../utils/hijri/format';
import { formatCivilDate, formatClock } from '../../utils/time/format';
import AppText from '../AppText';
import Countdown from './Countdown';
import Rosette from './Rosette';

const ROSETTE = 240;

/** Both dates, and the `next` prayer with its countdown when there is one. */
export default function DayCard({ civilDate, hijriCivilDate, next, zone }) {
  const t = useT();
  const { isDark, selected, accent } = useColors();
  const hijriDate = useHijriDate(hijriCivilDate);
  return (
    // The card is deep green in both themes, so its text is always the dark theme's.
    <ThemeContext value={palettes.dark}>
      <View style={[styles.card, { backgroundColor: isDark ? selected : accent }]}>
        <Rosette size={ROSETTE} opacity={0.4} style={styles.rosette} />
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
  rosette: { position: 'absolute', top: '50%', end: -ROSETTE / 2, marginTop: -ROSETTE / 2 },
});
