import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { uses24HourClock } from '../../services/clock';
import { space } from '../../theme';
import { prayerDay } from '../../utils/prayer/days';
import { TIME_NAMES } from '../../utils/prayer/names';
import { formatClock } from '../../utils/time/format';
import Banner from '../Banner';
import Card from '../Card';
import Hint from '../Hint';
import TimeRow from './TimeRow';

/** The day's times, with the notes that they need. */
export default function Timetable({ inputs, civilDate, next }) {
  const t = useT();
  const { times, estimated, polar, ramadanIsha } = prayerDay(inputs, civilDate);
  const uses24Hours = uses24HourClock();
  return (
    <>
      <Card style={styles.rows}>
        {TIME_NAMES.map((name) => (
          <TimeRow
            key={name}
            name={name}
            time={formatClock(times[name], inputs.timezone, uses24Hours)}
            isNext={next.name === name && next.date === civilDate}
            isEstimated={estimated.includes(name)}
          />
        ))}
      </Card>
      {estimated.length > 0 ? (
        <Banner testID="estimate-note" message={t(polar ? 'home.polar' : 'home.estimated')} />
      ) : null}
      {ramadanIsha ? <Banner icon="moon-outline" message={t('home.ramadanIsha')} /> : null}
      <Hint align="center">{t('home.hint', { method: t(`prayer.method.${inputs.method}`) })}</Hint>
    </>
  );
}

const styles = StyleSheet.create({ rows: { padding: space.xs } });
