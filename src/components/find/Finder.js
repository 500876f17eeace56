import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { paced } from '../../services/pace';
import { loadSurahList } from '../../services/texts';
import { useBooks } from '../../store/books';
import { useCatalog } from '../../store/catalog';
import { useWindowShape } from '../../theme/windowShape';
import { keysOf } from '../../utils/library/matchBooks';
import { ANY_TRADITION } from '../../utils/library/sections';
import { surahKeysOf } from '../../utils/quran/names';
import { useFreshCatalog } from '../books/useFreshCatalog';
import QueueBar from '../downloads/QueueBar';
import CatalogUnavailable from '../library/CatalogUnavailable';
import LibraryBar from '../library/LibraryBar';
import Shelves from '../library/Shelves';
import Loading from '../Loading';
import Screen from '../Screen';
import useContent from '../useContent';
import Findings from './Findings';

/** The names are made ready for the first key once the shelves have been drawn. */
const SETTLE_MS = 300;

/** The screen of the library's one field: its shelves while that is empty, and else what it finds. */
export default function Finder({ title, isTab, firstQuery = '' }) {
  const books = useBooks();
  const status = useCatalog((state) => state.status);
  // Until the cached catalog is read, the stored books would pass for the whole library.
  const isReadingCache = useCatalog((state) => state.status === 'loading' && !state.refreshing);
  const hasList = books.length > 0 && !isReadingCache;
  const { data: surahs } = useContent(loadSurahList);
  const [query, setQuery] = useState(firstQuery);
  const [section, onSection] = useState('all');
  const [tradition, onTradition] = useState(ANY_TRADITION);
  const barHasTitle = useWindowShape().isLow && hasList && isTab;
  // A covered screen stays mounted, and the one over it may show the queue too.
  const footer = useIsFocused() ? <QueueBar /> : null;
  const filters = { books, section, tradition, onSection, onTradition };
  useFreshCatalog();
  useEffect(() => {
    const timer = setTimeout(() => {
      books.forEach((book) => paced(() => keysOf(book)));
      surahs?.forEach((surah) => paced(() => surahKeysOf(surah)));
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [books, surahs]);

  return (
    <Screen title={barHasTitle ? null : title} scroll={false} footer={footer}>
      {hasList ? (
        <>
          <LibraryBar
            title={barHasTitle ? title : null}
            query={query}
            onQuery={setQuery}
            section={section}
            onSection={onSection}
          />
          {query ? (
            <Findings query={query} surahs={surahs} {...filters} />
          ) : (
            <Shelves {...filters} />
          )}
        </>
      ) : status === 'loading' ? (
        <Loading />
      ) : (
        <CatalogUnavailable isEmpty={status === 'ready'} />
      )}
    </Screen>
  );
}
