import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { column, space } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import { matchBooks } from '../../utils/library/matchBooks';
import {
  ANY_TRADITION,
  booksInSection,
  booksOfTradition,
  inDeathOrder,
  inTitleOrder,
} from '../../utils/library/sections';
import Button from '../Button';
import Hint from '../Hint';
import BookCard from '../library/BookCard';
import { DownloadSection, Filters } from '../library/filters';
import LongList from '../LongList';
import SectionTitle from '../SectionTitle';
import usePassageRows from './usePassageRows';
import useReferenceRows from './useReferenceRows';

/** So many lines of titles stand above the passages until the rest are asked for. */
const FIRST_LINES = 2;

const keyOf = ({ key }) => key;
const typeOf = ({ key }) => key.match(/^\w*/)[0];

// A row with a state of its own, such as a download that it waits for, is not recycled into another.
const renderRow = ({ item: { key, Row, props, holdsState } }) => (
  <View key={holdsState ? key : undefined} style={styles.row}>
    <Row {...props} />
  </View>
);

const buttonRow = (key, label, onPress) => ({
  key,
  Row: Button,
  props: { kind: 'plain', label, onPress },
});

const hintRow = (key, children) => ({ key, Row: Hint, props: { children } });

function Titles({ books, columns, onOpen }) {
  return (
    <View style={styles.titles}>
      {books.map((book) => (
        <View key={book.id} style={[styles.title, { width: `${100 / columns}%` }]}>
          <BookCard book={book} onOpen={onOpen} />
        </View>
      ))}
    </View>
  );
}

function titleRows(titles, columns, onOpen) {
  return Array.from({ length: Math.ceil(titles.length / columns) }, (_, line) => {
    const books = titles.slice(line * columns, (line + 1) * columns);
    return { key: `titles/${books[0].id}`, Row: Titles, props: { books, columns, onOpen } };
  });
}

/** Books whose names hold only some of the words give way to a reference or a passage. */
function useTitleRows({ query, books, shownBooks, hasReference, hasPassages, onShowAll }) {
  const t = useT();
  const navigation = useNavigation();
  const onOpen = useCallback(
    (bookId) => navigation.navigate('BookDetail', { bookId }),
    [navigation],
  );
  const columns = useWindowShape().isWide ? 2 : 1;
  const [unfolded, unfold] = useState(null);
  const matches = useMemo(() => matchBooks(inTitleOrder(books), query), [books, query]);
  const isWhole = matches[0]?.isWhole;
  if (!isWhole && (hasReference || hasPassages)) return [];

  const titles = matches.map(({ book }) => book).filter((book) => shownBooks.includes(book));
  const listed =
    hasPassages && unfolded !== query ? titles.slice(0, FIRST_LINES * columns) : titles;
  const folded = titles.length - listed.length;
  const elsewhere = titles.length === 0 ? matches.length : 0;
  return [
    !isWhole &&
      titles.length > 0 && {
        key: 'closest',
        Row: SectionTitle,
        props: { children: t('find.closestTitles') },
      },
    ...titleRows(listed, columns, onOpen),
    folded > 0 && buttonRow('unfold', t('find.moreTitles', { count: folded }), () => unfold(query)),
    elsewhere > 0 && buttonRow('elsewhere', t('library.showAll', { count: elsewhere }), onShowAll),
  ].filter(Boolean);
}

/** All that `query` finds: what it means as a reference, then titles, then passages by work. */
function Findings({ books, surahs, query, section, tradition, onSection, onTradition }) {
  const t = useT();
  const list = useRef(null);
  const shownBooks = useMemo(
    () => inDeathOrder(booksOfTradition(booksInSection(books, section), tradition)),
    [books, section, tradition],
  );
  const references = useReferenceRows(query, { books, surahs, tradition });
  const hasReference = references.length > 0;
  // A reference is seldom the wording of a passage too, so that is searched for only on request.
  const [wordsToSearch, searchWords] = useState(null);
  const showsPassages = !hasReference || wordsToSearch === query;
  const passages = usePassageRows(showsPassages ? query : '', shownBooks);
  const hasPassages = passages.count > 0;
  function onShowAll() {
    onSection('all');
    onTradition(ANY_TRADITION);
  }
  const titles = useTitleRows({ query, books, shownBooks, hasReference, hasPassages, onShowAll });

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [query, section, tradition]);

  const isFruitless = passages.isDone && !hasPassages && !hasReference && titles.length === 0;
  const rows = [
    { key: 'filters', Row: Filters, props: { books, tradition, onTradition } },
    ...references,
    ...titles,
    ...passages.rows,
    !showsPassages && buttonRow('words', t('find.asWords'), () => searchWords(query)),
    isFruitless && passages.covered > 0 && hintRow('rewording', t('find.hint.words')),
    showsPassages && {
      key: 'download',
      Row: DownloadSection,
      props: { books: shownBooks, section, tradition, kind: 'secondary' },
    },
    isFruitless && hintRow('references', t('find.hint.references')),
  ].filter(Boolean);

  return (
    <LongList
      ref={list}
      testID="findings"
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

export default memo(Findings);

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', marginHorizontal: -space.xs },
  title: { paddingHorizontal: space.xs },
  content: { paddingVertical: space.lg },
  row: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
