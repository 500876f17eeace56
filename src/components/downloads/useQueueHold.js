import { useQueueConditions } from '../../store/downloads';
import { useNetwork } from '../../store/network';

/** The key of the message that says what holds queued downloads up, if anything does. */
export function useQueueHold(hasQueued) {
  const allowed = useQueueConditions((state) => state.allowed);
  const online = useNetwork((state) => state.online);
  if (!hasQueued || allowed) return undefined;
  return online ? 'download.waitingForWifi' : 'download.waitingForNetwork';
}
