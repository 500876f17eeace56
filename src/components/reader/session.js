import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useVolume } from '../../store/books';
import { mayHaveLabels } from '../../store/reader/session';

export const SessionContext = createContext(null);

/** The open volume's store, for actions. It never causes a render. */
export const useSession = () => use(SessionContext);

export const useReader = (selector) => useStore(useSession(), selector);

export const useSitting = (selector) =>
  useStore(
    useReader((state) => state.sitting),
    selector,
  );

/** The open volume's book as the library lists it now, with all its volumes. */
export const useWholeBook = () => useVolume(useReader((state) => state.stored.volume.id)).book;

/** Whether the page field means printed pages. The choice lapses in a volume that has none. */
export function useCountsPrinted() {
  const isChosen = useSitting((sitting) => sitting.countsPrinted);
  return useReader(mayHaveLabels) && isChosen;
}
