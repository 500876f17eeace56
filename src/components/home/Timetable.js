import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { uses24HourClock } from '../../services/clock';
import { useHijriDate } from '../../store/hijri';
import { space } from '../../theme';
import { prayerDay } from '../../utils/prayer/days';
import { PRAYER_NAMES, TIME_NAMES } from '../../utils/prayer/names';
import { offsetOf, RAMADAN } from '../../utils/prayer/times';
import { signed } from '../../utils/text/digits';
import { joinFacts } from '../../utils/text/facts';
import { formatClock } from '../../utils/time/format';
import { civilDateIn } from '../../utils/time/zone';
import Banner from '../Banner';
import Card from '../Card';
import Hint from '../Hint';
import TimeRow from './TimeRow';

/** Why a time is not the method's plain one for this date. */
function noteOf(t, name, at, { asrSchool, offsets, timezone }, civilDate) {
  const minutes = offsetOf(name, offsets);
  return joinFacts([
    name === 'asr' && asrSchool === 'hanafi' && t('home.note.hanafi'),
    minutes !== 0 && t('home.note.offset', { minutes: signed(minutes) }),
    PRAYER_NAMES.includes(name) && civilDateIn(at, timezone) > civilDate && t('home.note.tomorrow'),
  ]);
}

/** The day's times, with the notes that they need. */
export default function Timetable({ inputs, civilDate, hijriCivilDate, next }) {
  const t = useT();
  const { times, estimated, polar, ramadanIsha } = prayerDay(inputs, civilDate);
  // The timetable goes by civil days, so its last long wait for Isha falls on the eve of Shawwal.
  const isRamadan = useHijriDate(hijriCivilDate)?.month === RAMADAN;
  const uses24Hours = uses24HourClock();
  return (
    <>
      <Card style={styles.rows}>
        {TIME_NAMES.map((name) => (
          <TimeRow
            key={name}
            name={name}
            time={formatClock(times[name], inputs.timezone, uses24Hours)}
            note={noteOf(t, name, times[name], inputs, civilDate)}
            isNext={next.name === name && next.date === civilDate}
            isEstimated={estimated.includes(name)}
          />
        ))}
      </Card>
      {estimated.length > 0 ? (
        <Banner testID="estimate-note" message={t(polar ? 'home.polar' : 'home.estimated')} />
      ) : null}
      {ramadanIsha ? (
        <Banner icon="moon-outline" message={t(isRamadan ? 'home.ramadanIsha' : 'home.lateIsha')} />
      ) : null}
      <Hint align="center">{t('home.hint', { method: t(`prayer.method.${inputs.method}`) })}</Hint>
    </>
  );
}

const styles = StyleSheet.create({ rows: { padding: space.xs } });
