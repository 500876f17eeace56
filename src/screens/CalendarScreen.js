import { useState } from 'react';
import Banner from '../components/Banner';
import HijriOffsetPicker from '../components/calendar/HijriOffsetPicker';
import MonthGrid from '../components/calendar/MonthGrid';
import OccasionList from '../components/calendar/OccasionList';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { useT } from '../i18n';
import { useHijriCalendar } from '../store/hijri';
import { useToday } from '../store/today';
import { hijriDateIn, LAST_MONTH_INDEX, nearestMonthIndex } from '../utils/hijri/convert';
import { formatHijriDate } from '../utils/hijri/format';
import { daysOfMonth, nextOccasionDays } from '../utils/hijri/month';

export default function CalendarScreen({ navigation }) {
  const t = useT();
  const calendar = useHijriCalendar();
  const today = useToday();
  const { hijriCivilDate } = today;
  const [browsedIndex, setBrowsedIndex] = useState(null);
  const currentIndex = nearestMonthIndex(calendar, hijriCivilDate);
  const index = browsedIndex ?? currentIndex;
  const days = daysOfMonth(calendar, index);
  const [isFirst, isLast] = [index === 0, index === LAST_MONTH_INDEX];
  const openDay = (date) => navigation.navigate('OccasionDetail', { date });

  const grid = (
    <MonthGrid
      days={days}
      today={today}
      onPrevious={isFirst ? undefined : () => setBrowsedIndex(index - 1)}
      onNext={isLast ? undefined : () => setBrowsedIndex(index + 1)}
      onOpenDay={openDay}
    />
  );
  return (
    <Screen
      title={t('calendar.title')}
      subtitle={formatHijriDate(t, hijriDateIn(calendar, hijriCivilDate))}
      actions={
        <IconButton
          icon="today-outline"
          label={t('calendar.today')}
          onPress={() => setBrowsedIndex(null)}
        />
      }
    >
      {isFirst || isLast ? <Banner message={t('calendar.range')} /> : null}
      <Panes first={grid}>
        {index === currentIndex ? (
          <>
            <OccasionList
              testID="next-occasions"
              title={t('calendar.nextOccasions')}
              days={nextOccasionDays(calendar, hijriCivilDate)}
              onOpenDay={openDay}
            />
            <OccasionList
              title={t('calendar.pastOccasions')}
              days={days.filter(({ civilDate }) => civilDate < hijriCivilDate)}
              onOpenDay={openDay}
            />
          </>
        ) : (
          <OccasionList title={t('calendar.occasions')} days={days} onOpenDay={openDay} />
        )}
        <SectionTitle>{t('calendar.offset')}</SectionTitle>
        <Card>
          <HijriOffsetPicker />
        </Card>
      </Panes>
    </Screen>
  );
}
