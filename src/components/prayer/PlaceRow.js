import { useT } from '../../i18n';
import { formatCoordinates } from '../../utils/location/coordinates';
import { joinFacts } from '../../utils/text/facts';
import ListRow from '../ListRow';

/** A place with its coordinates and zone, or the lack of one. */
export default function PlaceRow({ place, ...rowProps }) {
  const t = useT();
  return (
    <ListRow
      icon="location-outline"
      title={place ? place.name || t('location.unnamed') : t('location.set')}
      detail={place && joinFacts([formatCoordinates(place), place.timezone])}
      {...rowProps}
    />
  );
}
