import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import { formatCivilMonths, formatHijriMonth } from '../../utils/hijri/format';
import { weeksOf } from '../../utils/hijri/month';
import AppText from '../AppText';
import Card from '../Card';
import Header from '../Header';
import IconButton from '../IconButton';
import DayCell from './DayCell';

/** Below this width, the screen's margins would leave a day less than a touch target. */
const ROOMY_WIDTH = 7 * TOUCH_TARGET + 2 * (space.lg + space.xs);

/** A Hijri month. `onPrevious` and `onNext` are absent at the ends of the table. */
export default function MonthGrid({ days, today, onPrevious, onNext, onOpenDay }) {
  const t = useT();
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const weeks = weeksOf(days);
  const arrow = (icon, label, onPress) => (
    <IconButton repeats icon={icon} label={t(label)} disabled={!onPress} onPress={onPress} />
  );
  return (
    <Card style={[styles.card, isNarrow && styles.narrow]}>
      <Header
        level={2}
        title={formatHijriMonth(t, days[0].hijriDate)}
        subtitle={formatCivilMonths(t, days[0].civilDate, days.at(-1).civilDate)}
        start={arrow('chevron-back', 'calendar.previous', onPrevious)}
        end={arrow('chevron-forward', 'calendar.next', onNext)}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((_, weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {t(`calendar.weekday.${weekday}`)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, weekday) =>
            day ? (
              <DayCell
                key={weekday}
                day={day}
                isToday={day.civilDate === today.civilDate}
                isCurrent={day.civilDate === today.hijriCivilDate}
                onPress={() => onOpenDay(day.civilDate)}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  narrow: { marginHorizontal: -space.md, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: space.sm },
  cell: { flex: 1 },
});
