import { useLayoutEffect } from 'react';
import { PlacePrompt } from '../components/prayer/PlaceButtons';
import Qibla from '../components/qibla/Qibla';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useLocation } from '../store/location';
import { placeLabel } from '../utils/location/place';

export default function QiblaScreen({ navigation }) {
  const t = useT();
  const place = useLocation((state) => state.place);

  // The sensors measure from the phone's top edge, so the screen must not turn.
  useLayoutEffect(() => navigation.setOptions({ orientation: 'portrait_up' }), [navigation]);

  return (
    <Screen title={t('qibla.title')} subtitle={place && placeLabel(place)}>
      {place ? <Qibla place={place} /> : <PlacePrompt title={t('qibla.needsPlace')} />}
    </Screen>
  );
}
