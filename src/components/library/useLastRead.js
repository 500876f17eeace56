import { usePositions } from '../../store/positions';
import { useShelf } from '../../store/shelf';
import useWhileFocused from '../useWhileFocused';

/** The `{ volumeId, page }` last read in a downloaded volume, or undefined. */
export default function useLastRead() {
  const shelf = useShelf();
  const positions = useWhileFocused(usePositions);
  const [volumeId] = Object.keys(positions)
    .filter((id) => shelf[id])
    .sort((a, b) => positions[b].updatedAt - positions[a].updatedAt);
  return volumeId && { volumeId, page: positions[volumeId].page };
}
