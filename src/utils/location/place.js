import * as v from 'valibot';
import { isKnownZone } from '../time/zone.js';
import { formatCoordinates, isOnAxis } from './coordinates.js';

export const MAX_CITY_QUERY_LENGTH = 100;

const onAxis = (axis) => v.custom((value) => isOnAxis(axis, value));

/** A place as city search gives it. The name is empty where no city is near. */
export const placeSchema = v.object({
  name: v.pipe(v.string(), v.maxLength(300)),
  lat: onAxis('lat'),
  lon: onAxis('lon'),
  timezone: v.custom(isKnownZone),
});

/** A place's name without its region and country, or else its coordinates. */
export const placeLabel = (place) => place.name.split(',')[0] || formatCoordinates(place);

/** Only city search gives a name with a country, and its point is that city's centre. */
export const isCityCentre = ({ source, name }) => source === 'manual' && name.includes(', ');
