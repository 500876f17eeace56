import OccasionCard from '../components/calendar/OccasionCard';
import RelatedDuas from '../components/calendar/RelatedDuas';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useHijriCalendar } from '../store/hijri';
import { formatHijriDate } from '../utils/hijri/format';
import { dayIn } from '../utils/hijri/month';
import { isCivilDate } from '../utils/time/civilDate';
import { formatCivilDate } from '../utils/time/format';

export default function OccasionDetailScreen({ navigation, route }) {
  const t = useT();
  const calendar = useHijriCalendar();
  const { date } = route.params;
  const day = isCivilDate(date) ? dayIn(calendar, date) : undefined;
  const browseDuas = () => navigation.navigate('Duas');

  if (!day) {
    return (
      <Screen title={t('calendar.title')}>
        <EmptyState
          icon="calendar-outline"
          message={t(day === null ? 'calendar.range' : 'calendar.notADate')}
          action={{ label: t('calendar.open'), onPress: () => navigation.popTo('Calendar') }}
        />
      </Screen>
    );
  }

  const { hijriDate, occasions } = day;
  return (
    <Screen title={formatHijriDate(t, hijriDate)} subtitle={formatCivilDate(t, date)}>
      {occasions.map((occasion) => (
        <OccasionCard key={occasion.id} occasion={occasion} day={hijriDate.day} />
      ))}
      {occasions.length > 0 ? (
        <RelatedDuas occasions={occasions} onBrowse={browseDuas} />
      ) : (
        <EmptyState
          icon="calendar-clear-outline"
          message={t('calendar.noOccasion')}
          action={{ label: t('duas.all'), onPress: browseDuas }}
        />
      )}
    </Screen>
  );
}
