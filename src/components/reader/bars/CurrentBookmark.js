import BookmarkToggle from '../../bookmarks/BookmarkToggle';
import { useReader } from '../session';

export default function CurrentBookmark() {
  const { book, volume } = useReader((state) => state.stored);
  const page = useReader((state) => state.page);
  const label = useReader((state) => state.label);
  return <BookmarkToggle book={book} volume={volume} page={page} label={label} />;
}
