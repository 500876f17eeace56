import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { radius, useColors } from '../../theme';
import { formatHijriDate } from '../../utils/hijri/format';
import { partsOf } from '../../utils/time/civilDate';
import { formatCivilDate } from '../../utils/time/format';
import AppText from '../AppText';
import Pressable from '../Pressable';
import { KINDS } from './kinds';

const MARK = 5;
const TEXT = { align: 'center', maxFontSizeMultiplier: 1.4 };

/**
 * The Hijri day over the Gregorian one, with a dot for each occasion. The current Hijri day is
 * filled and today is outlined: from Maghrib to midnight they are two cells.
 */
export default function DayCell({ day, isToday, isCurrent, onPress }) {
  const { civilDate, hijriDate, occasions } = day;
  const t = useT();
  const colors = useColors();
  const label = [
    formatHijriDate(t, hijriDate),
    formatCivilDate(t, civilDate),
    ...(isToday ? [t('calendar.today')] : []),
    ...(isCurrent && !isToday ? [t('calendar.begun')] : []),
    ...occasions.map(({ id }) => t(`occasion.${id}`)),
  ].join('. ');
  const fill = isCurrent ? colors.accent : occasions.length > 0 && colors.goldFill;
  const borderColor = isToday ? colors.accent : 'transparent';
  return (
    <View testID={`day-${civilDate}`} style={styles.cell}>
      <View aria-hidden style={[styles.face, { borderColor }, fill && { backgroundColor: fill }]}>
        <AppText {...TEXT} variant="row" tone={isCurrent ? 'onAccent' : 'text'}>
          {hijriDate.day}
        </AppText>
        <AppText {...TEXT} variant="caption" tone={isCurrent ? 'onAccent' : 'muted'}>
          {partsOf(civilDate).day}
        </AppText>
        <View style={styles.marks}>
          {occasions.map(({ id, kind }) => (
            <View
              key={id}
              testID={`mark-${id}`}
              style={[
                styles.mark,
                { backgroundColor: colors[isCurrent ? 'onAccent' : KINDS[kind].tone] },
              ]}
            />
          ))}
        </View>
      </View>
      {/* It lies over the bare numbers, so that its name is the two dates in full. */}
      <Pressable
        role="button"
        aria-label={label}
        style={({ pressed }) => [
          styles.button,
          pressed && [styles.pressed, { backgroundColor: colors.card }],
        ]}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  button: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0 },
  pressed: { opacity: 0.4 },
  face: {
    margin: 2,
    paddingVertical: 2.5,
    borderWidth: 1.5,
    borderRadius: radius.field,
    alignItems: 'center',
  },
  marks: { height: MARK, marginTop: 2, flexDirection: 'row', gap: 3 },
  mark: { width: MARK, height: MARK, borderRadius: radius.pill },
});
