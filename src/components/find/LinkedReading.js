import { useT } from '../../i18n';
import { useCatalog } from '../../store/catalog';
import { keyOf, readingsOfLink, withLatestNumbers } from '../../utils/find/readings';
import { targetOfLink } from '../../utils/reader/target';
import Banner from '../Banner';
import ReadingCard from './ReadingCard';
import usePlaces from './usePlaces';

const isUpTo = (number, most) => number >= 1 && number <= most;

/** No surah is longer than the second. */
const isInRange = ({ hadith, ayah }) =>
  ayah ? isUpTo(ayah[0], 114) && isUpTo(ayah[1], 286) : Number.isInteger(hadith);

/** The hadith or ayah that a book's link names. It opens as soon as it is on the device. */
export default function LinkedReading({ book, params }) {
  const t = useT();
  const listings = useCatalog((catalog) => catalog.listings);
  const { reference } = targetOfLink(params) ?? {};
  const isValid = reference && isInRange(reference);
  const readings = isValid ? readingsOfLink(withLatestNumbers(book, listings), reference) : [];
  const { places } = usePlaces(readings);
  if (reference && !isValid) {
    return <Banner danger message={t(reference.ayah ? 'reader.ayah.invalid' : 'find.badLink')} />;
  }
  return readings.map((reading, at) => (
    <ReadingCard
      key={keyOf(reading)}
      reading={reading}
      place={places?.[at]}
      opensAtOnce={readings.length === 1}
    />
  ));
}
