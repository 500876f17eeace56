import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import { searchBooks } from '../../utils/library/search';
import { booksInSection, inTitleOrder, SECTIONS } from '../../utils/library/sections';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import Pager from '../Pager';
import ContinueReading from './ContinueReading';
import BookList from './BookList';
import CatalogNotice from './CatalogNotice';

const ANY = 'any';

/** The books that match `query`, in a `section` that a swipe changes, under the tradition filter. */
function Shelves({ books, query, section, onSection }) {
  const t = useT();
  const { isLow } = useWindowShape();
  const [tradition, setTradition] = useState(ANY);
  const ordered = useMemo(() => inTitleOrder(books), [books]);
  const matches = useMemo(() => searchBooks(ordered, query), [ordered, query]);
  const shown = matches.filter((book) => tradition === ANY || book.tradition === tradition);

  const traditions = [...new Set(books.map((book) => book.tradition))].sort();
  const header = (
    <View style={styles.header}>
      <CatalogNotice />
      {query || isLow ? null : <ContinueReading />}
      {traditions.length > 1 ? (
        <ChipGroup
          fill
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
    onSection('all');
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
    <Pager
      pages={SECTIONS}
      current={section}
      onChange={onSection}
      renderPage={(page) => (
        <BookList books={booksInSection(shown, page)} header={header} empty={empty} />
      )}
    />
  );
}

export default memo(Shelves);

const styles = StyleSheet.create({ header: { gap: space.sm } });
