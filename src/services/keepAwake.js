import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

let holds = 0;

/** Keeps the screen on while `active`. A browser may refuse, and then the screen just dims. */
export function useStayAwake(active) {
  useEffect(() => {
    if (!active) return undefined;
    const tag = `hold-${++holds}`;
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => {
      held.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [active]);
}
