import { useEffect } from 'react';
import { beginTouch, endTouch, forgetTouches } from './guard';

/** Listens on the window, since the root view is told of no mouse. */
export default function useTouches() {
  useEffect(() => {
    const listening = new AbortController();
    const on = (type, listener) =>
      window.addEventListener(type, listener, { capture: true, signal: listening.signal });
    on('pointerdown', ({ clientX, clientY, timeStamp }) => beginTouch(clientX, clientY, timeStamp));
    on('pointerup', ({ timeStamp }) => endTouch(timeStamp));
    on('keydown', forgetTouches);
    return () => listening.abort();
  }, []);
}
