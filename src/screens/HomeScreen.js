import DayCard from '../components/home/DayCard';
import Notices from '../components/home/Notices';
import PlaceBar from '../components/home/PlaceBar';
import Tiles from '../components/home/Tiles';
import Timetable from '../components/home/Timetable';
import { MethodStep } from '../components/onboarding/steps';
import Panes from '../components/Panes';
import { PlacePrompt } from '../components/prayer/PlaceButtons';
import ContinueReading from '../components/library/ContinueReading';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useLocation } from '../store/location';
import { usePrayerInputs } from '../store/prayerSettings';
import { useNextPrayer, useToday } from '../store/today';

export default function HomeScreen() {
  const t = useT();
  const place = useLocation((state) => state.place);
  const inputs = usePrayerInputs();
  const next = useNextPrayer(inputs);
  const today = useToday();
  const overview = (
    <>
      <DayCard {...today} next={next} zone={place?.timezone} />
      {inputs ? <Notices place={place} /> : null}
      <Tiles />
      <ContinueReading />
    </>
  );
  return (
    <Screen>
      <PlaceBar place={place} />
      <Panes first={overview}>
        {inputs ? <Timetable inputs={inputs} {...today} next={next} /> : null}
        {place && !inputs ? <MethodStep /> : null}
        {place ? null : <PlacePrompt title={t('home.needsPlace')} />}
      </Panes>
    </Screen>
  );
}
