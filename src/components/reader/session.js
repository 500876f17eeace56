import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useVolume } from '../../store/books';
import { useChosenView } from '../../store/reader/preferences';
import { setCover } from '../../store/reader/session';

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

/** 'pdf' or 'text', or null while it is not known whether the chosen text is there. */
export function useShownView() {
  const chosen = useChosenView(useReader((state) => state.stored.book.id));
  return useReader(({ hasText }) => {
    if (chosen === 'pdf' || hasText === false) return 'pdf';
    return hasText && 'text';
  });
}

/** An `onLayout` that tells the session how much of the page `part` covers. Hidden bars have no width. */
export function useCoverLayout(part) {
  const session = useSession();
  return ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setCover(session, part, layout.height);
}
