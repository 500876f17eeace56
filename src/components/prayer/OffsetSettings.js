import { useT } from '../../i18n';
import { uses24HourClock } from '../../services/clock';
import { useToday } from '../../store/today';
import { prayerDay } from '../../utils/prayer/days';
import { TIME_NAMES } from '../../utils/prayer/names';
import { MAX_OFFSET_MINUTES } from '../../utils/prayer/times';
import { signed } from '../../utils/text/digits';
import { formatClock } from '../../utils/time/format';
import Card from '../Card';
import ControlRow from '../ControlRow';
import Hint from '../Hint';
import SectionTitle from '../SectionTitle';
import Stepper from '../Stepper';

/** A stepper for each time. With `inputs`, each also shows what it makes of today's time. */
export default function OffsetSettings({ offsets, inputs, onChange }) {
  const t = useT();
  const { civilDate } = useToday();
  const times = inputs && prayerDay(inputs, civilDate).times;
  const uses24Hours = uses24HourClock();
  return (
    <>
      <SectionTitle>{t('prayer.offsets')}</SectionTitle>
      <Hint>{t('prayer.offsets.hint')}</Hint>
      <Card flush>
        {TIME_NAMES.map((name) => (
          <ControlRow
            key={name}
            testID={`offset-${name}`}
            title={t(`prayer.time.${name}`)}
            detail={times && formatClock(times[name], inputs.timezone, uses24Hours)}
          >
            <Stepper
              label={t(`prayer.time.${name}`)}
              value={offsets[name]}
              text={signed(offsets[name])}
              min={-MAX_OFFSET_MINUTES}
              max={MAX_OFFSET_MINUTES}
              onChange={(minutes) => onChange({ ...offsets, [name]: minutes })}
            />
          </ControlRow>
        ))}
      </Card>
    </>
  );
}
