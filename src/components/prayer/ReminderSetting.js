import { useT } from '../../i18n';
import { MAX_REMINDER_MINUTES } from '../../store/prayerSettings';
import AppText from '../AppText';
import Card from '../Card';
import SectionTitle from '../SectionTitle';
import Slider from '../Slider';

export default function ReminderSetting({ minutes, onChange }) {
  const t = useT();
  const text = t(minutes ? 'prayer.reminder.minutes' : 'prayer.reminder.off', { count: minutes });
  return (
    <>
      <SectionTitle>{t('prayer.reminder')}</SectionTitle>
      <Card>
        <AppText variant="row">{text}</AppText>
        <Slider
          testID="reminder"
          label={t('prayer.reminder')}
          value={minutes}
          valueText={text}
          min={0}
          max={MAX_REMINDER_MINUTES}
          onChange={onChange}
        />
      </Card>
    </>
  );
}
