import BookWords from '../books/BookWords';
import { useReader } from './session';

/** A title from the book, set in the book's script and not the interface's. */
export default function ChapterTitle({ title, ...textProps }) {
  const language = useReader((state) => state.stored.book.language);
  return (
    <BookWords language={language} align="start" {...textProps}>
      {title}
    </BookWords>
  );
}
