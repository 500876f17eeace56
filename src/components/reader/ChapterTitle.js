import AppText, { scriptOf } from '../AppText';
import { useReader } from './session';

/** A title from the book, set in the book's script and not the interface's. */
export default function ChapterTitle({ title, ...textProps }) {
  const language = useReader((state) => state.stored.book.language);
  return (
    <AppText script={scriptOf(title, language)} {...textProps}>
      {title}
    </AppText>
  );
}
