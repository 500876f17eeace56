import { useIsFocused } from '@react-navigation/native';
import { useStayAwake } from '../../services/keepAwake';
import { useQueueConditions } from '../../store/downloads';
import { useNetwork } from '../../store/network';

/**
 * For a view of queued downloads: the key of the message that says what holds them up, if anything
 * does. While they move and the view shows, the screen stays on, since sleep would stop them.
 */
export function useQueueHold(hasQueued) {
  const allowed = useQueueConditions((state) => state.allowed);
  const online = useNetwork((state) => state.online);
  const focused = useIsFocused();
  useStayAwake(hasQueued && allowed && focused);
  if (!hasQueued || allowed) return undefined;
  return online ? 'download.waitingForWifi' : 'download.waitingForNetwork';
}
