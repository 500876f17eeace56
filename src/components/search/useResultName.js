import { useT } from '../../i18n';
import usePlaceName from '../books/usePlaceName';

export default function useResultName() {
  const t = useT();
  const nameOf = usePlaceName();
  return (result) => t('search.place', { number: result.volumeNumber, place: nameOf(result) });
}
