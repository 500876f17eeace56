import { useMemo } from 'react';
import { useT } from '../../i18n';
import { useCatalog } from '../../store/catalog';
import { withLatestNumbers } from '../../store/places';
import { keyOf, readingsOfLink } from '../../utils/find/readings';
import { targetOfLink } from '../../utils/reader/target';
import Banner from '../Banner';
import ReadingCard from './ReadingCard';
import usePlaces from './usePlaces';

/** The hadith or ayah that a book's link names. It opens as soon as it is on the device. */
export default function LinkedReading({ book, params }) {
  const t = useT();
  const listings = useCatalog((catalog) => catalog.listings);
  const { reference } = targetOfLink(params) ?? {};
  const isValid = reference && (reference.ayah ?? [reference.hadith]).every(Number.isInteger);
  const latest = useMemo(() => withLatestNumbers(book, listings), [book, listings]);
  const readings = isValid ? readingsOfLink(latest, reference) : [];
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
