import Button from '../components/Button';
import OccasionCard from '../components/calendar/OccasionCard';
import DuaList from '../components/duas/DuaList';
import EmptyState from '../components/EmptyState';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import useContent from '../components/useContent';
import { useT } from '../i18n';
import { loadDuaIndex } from '../services/texts';
import { useHijriCalendar } from '../store/hijri';
import { formatHijriDate } from '../utils/hijri/format';
import { dayIn } from '../utils/hijri/month';
import { isCivilDate } from '../utils/time/civilDate';
import { formatCivilDate } from '../utils/time/format';

function RelatedDuas({ occasions, onBrowse }) {
  const t = useT();
  const { data: index, retry } = useContent(loadDuaIndex);
  if (!index) return <PendingContent retry={retry} />;
  const duas = index.duas.filter((dua) => occasions.some(({ id }) => dua.occasionIds.includes(id)));
  if (duas.length === 0) return <Button kind="plain" label={t('duas.all')} onPress={onBrowse} />;
  return (
    <>
      <SectionTitle>{t('calendar.relatedDuas')}</SectionTitle>
      <DuaList duas={duas} />
    </>
  );
}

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
