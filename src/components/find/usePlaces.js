import { useEffect, useState } from 'react';
import { placeOf } from '../../store/readings';
import { useShelf } from '../../store/shelf';
import { keyOf } from '../../utils/find/readings';

const filesOf = (readings, shelf) =>
  readings
    .flatMap(({ book }) => book?.volumes ?? [])
    .map(({ id, sha256 }) => [sha256, shelf[id]?.localPath, shelf[id]?.indexPath])
    .join();

/**
 * Gives `{ places, firstPlaces }`, one for each of `readings`, once they are known. `places` follow
 * the shelf. `firstPlaces` do not, so that a list ordered by them holds still during a download.
 */
export default function usePlaces(readings) {
  const asked = readings.map(keyOf).join();
  const files = useShelf((shelf) => filesOf(readings, shelf));
  const [known, setKnown] = useState(null);
  // Equal readings are made anew at each change of the shelf, and are not looked up again for that.
  const [request, setRequest] = useState({ asked, files, readings });
  if (request.asked !== asked || request.files !== files) setRequest({ asked, files, readings });

  useEffect(() => {
    if (!request.asked) return undefined;
    let isWanted = true;
    const keep = (places) => (before) => ({
      asked: request.asked,
      places,
      firstPlaces: before?.asked === request.asked ? before.firstPlaces : places,
    });
    Promise.all(request.readings.map(placeOf)).then((places) => isWanted && setKnown(keep(places)));
    return () => {
      isWanted = false;
    };
  }, [request]);

  return known?.asked === asked ? known : {};
}
