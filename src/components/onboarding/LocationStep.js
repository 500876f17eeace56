import { useEffect } from 'react';
import { useT } from '../../i18n';
import { useLocation } from '../../store/location';
import Card from '../Card';
import PlaceButtons from '../prayer/PlaceButtons';
import PlaceRow from '../prayer/PlaceRow';
import Step from './Step';

/** Moves on by itself once a place is set, in either way. */
export default function LocationStep({ onNext }) {
  const t = useT();
  const place = useLocation((state) => state.place);

  useEffect(() => useLocation.subscribe((state) => state.place && onNext()), [onNext]);

  return (
    <Step icon="location-outline" title={t('onboarding.location')} message={t('location.why')}>
      {place ? (
        <Card flush>
          <PlaceRow place={place} />
        </Card>
      ) : null}
      <PlaceButtons />
    </Step>
  );
}
