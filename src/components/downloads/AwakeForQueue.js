import { useStayAwake } from '../../services/keepAwake';
import { useJobs, useQueueConditions } from '../../store/downloads';

/** Keeps the screen on while the queue runs: sleep stops a file that the system has not taken. */
export default function AwakeForQueue() {
  const hasQueued = useJobs((jobs) => Object.values(jobs).some(({ state }) => state === 'queued'));
  const allowed = useQueueConditions((state) => state.allowed);
  useStayAwake(hasQueued && allowed);
  return null;
}
