import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { column, space } from '../../theme';
import { searchBooks } from '../../utils/library/search';
import { booksInSection, inTitleOrder, SECTIONS } from '../../utils/library/sections';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import Pager from '../Pager';
import ContinueReading from '../reader/ContinueReading';
import BookList from './BookList';
import CatalogNotice from './CatalogNotice';
import SectionTabs from './SectionTabs';

const ANY = 'any';

/** The books that match `query`, under the section tabs and the tradition filter. */
function Shelves({ books, query }) {
  const t = useT();
  const [section, setSection] = useState('all');
  const [tradition, setTradition] = useState(ANY);
  const ordered = useMemo(() => inTitleOrder(books), [books]);
  const matches = useMemo(() => searchBooks(ordered, query), [ordered, query]);
  const shown = matches.filter((book) => tradition === ANY || book.tradition === tradition);

  const traditions = [...new Set(books.map((book) => book.tradition))].sort();
  const header = (
    <View style={styles.header}>
      <CatalogNotice />
      {query ? null : <ContinueReading />}
      {traditions.length > 1 ? (
        <ChipGroup
          label={t('library.tradition')}
          value={tradition}
          onChange={setTradition}
          options={[ANY, ...traditions].map((value) => ({
            value,
            label: t(value === ANY ? 'library.anyTradition' : `tradition.${value}`),
            testID: `tradition-${value}`,
          }))}
        />
      ) : null}
    </View>
  );

  function showAll() {
    setSection('all');
    setTradition(ANY);
  }
  const empty = (
    <EmptyState
      icon="search-outline"
      message={t(matches.length > 0 ? 'library.noneHere' : 'library.noMatch')}
      action={
        matches.length > 0 && {
          label: t('library.showAll', { count: matches.length }),
          onPress: showAll,
        }
      }
    />
  );

  return (
    <>
      <View style={column}>
        <SectionTabs current={section} onChange={setSection} />
      </View>
      <Pager
        pages={SECTIONS}
        current={section}
        onChange={setSection}
        renderPage={(page) => (
          <BookList books={booksInSection(shown, page)} header={header} empty={empty} />
        )}
      />
    </>
  );
}

export default memo(Shelves);

const styles = StyleSheet.create({ header: { gap: space.sm } });
