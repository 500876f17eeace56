import { useState } from 'react';
import Banner from '../components/Banner';
import Card from '../components/Card';
import Hint from '../components/Hint';
import LeaveGuard from '../components/LeaveGuard';
import CitySearch from '../components/prayer/CitySearch';
import CoordinatesForm from '../components/prayer/CoordinatesForm';
import LocateButton from '../components/prayer/LocateButton';
import PlaceRow from '../components/prayer/PlaceRow';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { useT } from '../i18n';
import { setPlace, setTypedPlace, useLocation } from '../store/location';

const FAILURES = ['denied', 'unavailable'];

/** `failure` in the route says why the device could not give a place. */
export default function ManualLocationScreen({ route }) {
  const t = useT();
  const place = useLocation((state) => state.place);
  const [failure, setFailure] = useState(route.params?.failure);
  const [typed, setTyped] = useState({ lat: '', lon: '' });
  const [done, setDone] = useState(false);

  function chooseCity(city) {
    setPlace(city);
    setDone(true);
  }

  async function saveCoordinates(point, zone) {
    await setTypedPlace(point, zone);
    setDone(true);
  }

  return (
    <Screen title={t('location.title')}>
      {place ? (
        <Card flush>
          <PlaceRow place={place} />
        </Card>
      ) : null}
      {FAILURES.includes(failure) ? (
        <Banner testID="location-failure" message={t(`location.failure.${failure}`)} />
      ) : null}
      <LocateButton
        kind="secondary"
        onResult={(reason) => (reason ? setFailure(reason) : setDone(true))}
      />
      <SectionTitle>{t('location.byCity')}</SectionTitle>
      <CitySearch onChoose={chooseCity} />
      <SectionTitle>{t('location.byCoordinates')}</SectionTitle>
      <CoordinatesForm typed={typed} onChange={setTyped} onSubmit={saveCoordinates} />
      <Hint>{t('location.privacy')}</Hint>
      <LeaveGuard unsaved={Boolean(typed.lat || typed.lon)} done={done} />
    </Screen>
  );
}
