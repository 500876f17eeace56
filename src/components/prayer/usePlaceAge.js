import { useT } from '../../i18n';
import { useFailedCheck } from '../../store/location';
import { useClockValue } from '../../store/today';
import { formatAge } from '../../utils/time/format';

/** How old a measured place is, in words, if it could not be checked. Otherwise null. */
export function usePlaceAge(place) {
  const t = useT();
  const isUnchecked = useFailedCheck((failed) => place !== null && failed.place === place);
  return useClockValue((now) =>
    isUnchecked ? t('location.age', { age: formatAge(t, now - place.updatedAt) }) : null,
  );
}
