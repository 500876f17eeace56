import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { foregroundOnly } from '../../services/foregroundOnly';
import { watchHeading } from '../../services/heading';
import { accuracyOf, followReading } from '../../utils/prayer/compass';
import { earthFieldAt } from '../../utils/prayer/earthField';

const INTERVAL_MS = 40;
/** A device that is silent for this long has no compass. */
const SILENCE_MS = 1500;

/**
 * The true `heading` and its `accuracy` at a place, while the screen is in view. `status` is
 * 'waiting', 'sensing' or 'absent'.
 */
export function useCompass(place) {
  const [status, setStatus] = useState('waiting');
  const [heading, setHeading] = useState(0);
  const [accuracy, setAccuracy] = useState('medium');

  const sense = useCallback(() => {
    const earth = earthFieldAt(place, Date.now());
    const silence = setTimeout(() => setStatus('absent'), SILENCE_MS);
    let compass = null;
    const stop = watchHeading(INTERVAL_MS, (reading) => {
      clearTimeout(silence);
      compass = followReading(compass, reading, earth);
      setStatus('sensing');
      // Tenths of a degree, so that a phone at rest renders nothing.
      setHeading(Math.round(compass.heading * 10) / 10);
      setAccuracy(accuracyOf(compass));
    });
    return () => {
      clearTimeout(silence);
      stop();
    };
  }, [place]);

  useFocusEffect(useCallback(() => foregroundOnly(sense), [sense]));
  return { status, heading, accuracy };
}
