import { Platform } from 'react-native';
import { useT } from '../../i18n';
import { AlertScheduler } from '../../services/alertScheduler';
import { MAX_REMINDER_MINUTES } from '../../store/prayerSettings';
import { ALARM_PRAYERS } from '../../utils/prayer/alertPlan';
import AppText from '../AppText';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import Hint from '../Hint';
import SectionTitle from '../SectionTitle';
import Slider from '../Slider';

function AlarmSetting({ value, onChange }) {
  const t = useT();
  const title = t(`prayer.alarm.${Platform.OS}`);
  const options = Object.keys(ALARM_PRAYERS).map((choice) => ({
    value: choice,
    label: t(`prayer.alarm.${choice}`),
    testID: `alarm-${choice}`,
  }));
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ChipGroup fill label={title} options={options} value={value} onChange={onChange} />
      <Hint>{t(`prayer.alarm.${Platform.OS}.hint`)}</Hint>
    </>
  );
}

function ReminderSetting({ minutes, onChange }) {
  const t = useT();
  const gapMinutes = AlertScheduler.gapMinutes();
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
      {minutes > 0 && minutes < gapMinutes ? (
        <Hint role="status">{t('prayer.reminder.gap', { count: gapMinutes })}</Hint>
      ) : null}
    </>
  );
}

/** Which azans are alarms, which a browser cannot have, and the reminder. */
export default function AlertSettings({ settings, onChange }) {
  return (
    <>
      {AlertScheduler.needsOpenApp ? null : (
        <AlarmSetting value={settings.alarmFor} onChange={(alarmFor) => onChange({ alarmFor })} />
      )}
      <ReminderSetting
        minutes={settings.reminderMin}
        onChange={(reminderMin) => onChange({ reminderMin })}
      />
    </>
  );
}
