import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { openingOf } from '../../store/reader/session';
import { targetOfLink } from '../../utils/reader/target';
import { openPdfAhead, preloadPdfEngine } from '../pdf/engine';

/**
 * Gives a function that opens a volume where it was left, or visits a `link` in it:
 * `{ page, block?, offset?, q? }`, `{ hadith, series? }` or `{ ayah: '2:255' }`. A book is then a
 * tap away, so the engine starts, unless the control `isAside` on a screen with another job.
 */
export default function useOpenReader({ isAside = false } = {}) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isAside) preloadPdfEngine();
  }, [isAside]);
  return (volumeId, link = {}) => {
    const opening = openingOf(volumeId, targetOfLink(link));
    if (opening) openPdfAhead(opening);
    navigation.navigate('Reader', { volumeId, ...link });
  };
}
