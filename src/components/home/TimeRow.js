import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { toggleAlert, usePrayerSettings } from '../../store/prayerSettings';
import { radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { PRAYER_NAMES } from '../../utils/prayer/names';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** One time of the day. The whole row is the switch of its alert. */
export default function TimeRow({ name, time, note, isNext, isEstimated }) {
  const t = useT();
  const colors = useColors();
  const alertOn = usePrayerSettings((state) => state.alertsOn[name]);
  const isPrayer = PRAYER_NAMES.includes(name);
  const title = t(`prayer.time.${name}`);
  const look = isPrayer
    ? { variant: 'row', tone: isNext ? 'accent' : 'text' }
    : { variant: 'body', tone: 'muted' };
  return (
    <Touchable
      testID={`time-${name}`}
      role="switch"
      aria-checked={alertOn}
      aria-label={t(isEstimated ? 'home.row.estimated' : 'home.row', {
        name: joinFacts([title, note]),
        time,
      })}
      style={[styles.row, isNext && { backgroundColor: colors.selected }]}
      onPress={() => toggleAlert(name)}
    >
      <View style={styles.text}>
        <AppText {...look} style={styles.name}>
          {title}
        </AppText>
        {note ? (
          <AppText variant="caption" tone="muted" style={styles.name}>
            {note}
          </AppText>
        ) : null}
        <AppText {...look} style={styles.time}>
          {isEstimated ? `≈ ${time}` : time}
        </AppText>
      </View>
      <Icon
        name={alertOn ? 'notifications' : 'notifications-off-outline'}
        size={18}
        tone={alertOn ? 'accent' : 'control'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
  time: { marginStart: 'auto', fontVariant: ['tabular-nums'] },
});
