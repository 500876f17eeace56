import { useState } from 'react';
import { useFreshCatalog } from '../components/books/useFreshCatalog';
import CatalogUnavailable from '../components/library/CatalogUnavailable';
import LibraryBar from '../components/library/LibraryBar';
import Shelves from '../components/library/Shelves';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useBooks } from '../store/books';
import { useCatalog } from '../store/catalog';
import { useWindowShape } from '../theme/windowShape';

export default function LibraryScreen() {
  const t = useT();
  const books = useBooks();
  const status = useCatalog((state) => state.status);
  // Until the cached catalog is read, the stored books would pass for the whole library.
  const isReadingCache = useCatalog((state) => state.status === 'loading' && !state.refreshing);
  const hasList = books.length > 0 && !isReadingCache;
  const [query, setQuery] = useState('');
  const [section, setSection] = useState('all');
  const barHasTitle = useWindowShape().isLow && hasList;
  useFreshCatalog();

  return (
    <Screen title={barHasTitle ? null : t('tab.library')} scroll={false}>
      {hasList ? (
        <>
          <LibraryBar query={query} onQuery={setQuery} section={section} onSection={setSection} />
          <Shelves books={books} query={query} section={section} onSection={setSection} />
        </>
      ) : status === 'loading' ? (
        <Loading />
      ) : (
        <CatalogUnavailable isEmpty={status === 'ready'} />
      )}
    </Screen>
  );
}
