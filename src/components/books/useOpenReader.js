import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { openingOf } from '../../store/reader/session';
import { openPdfAhead, preloadPdfEngine } from '../pdf/engine';

/**
 * Gives a function that opens a downloaded volume: at `page`, or else where it was left. A book is
 * then a tap away, so the engine starts, unless the control `isAside` on a screen with another job.
 */
export default function useOpenReader({ isAside = false } = {}) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isAside) preloadPdfEngine();
  }, [isAside]);
  return (volumeId, page) => {
    openPdfAhead(openingOf(volumeId, page));
    navigation.navigate('Reader', { volumeId, page });
  };
}
