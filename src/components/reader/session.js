import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { mayHaveLabels } from '../../store/readerSession';

export const SessionContext = createContext(null);

/** The open volume's store, for actions. It never causes a render. */
export const useSession = () => use(SessionContext);

export const useReader = (selector) => useStore(useSession(), selector);

export const useVisit = (selector) =>
  useStore(
    useReader((state) => state.visit),
    selector,
  );

/** Whether the page field means printed pages. The choice lapses in a volume that has none. */
export function useCountsPrinted() {
  const isChosen = useVisit((visit) => visit.countsPrinted);
  return useReader(mayHaveLabels) && isChosen;
}
