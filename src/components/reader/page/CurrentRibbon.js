import PageRibbon from '../../bookmarks/PageRibbon';
import { useReader } from '../session';

export default function CurrentRibbon() {
  const volume = useReader((state) => state.stored.volume);
  const page = useReader((state) => state.page);
  return <PageRibbon volume={volume} page={page} />;
}
