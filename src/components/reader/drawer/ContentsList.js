import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useT } from '../../../i18n';
import { pacedSteps } from '../../../services/pace';
import {
  ancestorsOf,
  hasChildren,
  matchingEntries,
  visibleEntries,
} from '../../../utils/reader/contentsTree';
import { startsRightToLeft } from '../../../utils/text/script';
import { scriptOf } from '../../AppText';
import Direction from '../../Direction';
import EmptyState from '../../EmptyState';
import LongList from '../../LongList';
import ContentsRow, { rowHeightOf } from './ContentsRow';
import { useReader } from '../session';

/** Rows shown above the current chapter when the list opens. */
const LEAD_IN = 2;

const UNFILTERED = { query: '', matches: null };

/** The `query` that was last filtered by, with its `matches`. They stay until those of `typed` are known. */
function useFilter(contents, typed) {
  const [filter, setFilter] = useState(UNFILTERED);
  if (!typed && filter !== UNFILTERED) setFilter(UNFILTERED);
  useEffect(() => {
    if (!typed) return undefined;
    const stop = new AbortController();
    pacedSteps(matchingEntries(contents, typed), stop.signal).then(
      (matches) => stop.signal.aborted || setFilter({ contents, query: typed, matches }),
      () => {},
    );
    return () => stop.abort();
  }, [contents, typed]);
  return filter.contents === contents ? filter : UNFILTERED;
}

/** The tree, opened at the current chapter, or with a `query` the entries that match it. */
function ContentsList({ contents, query: typed }) {
  const t = useT();
  const { query, matches } = useFilter(contents, typed);
  const { fontScale } = useWindowDimensions();
  const language = useReader((state) => state.stored.book.language);
  const current = contents.indexOf(useReader((state) => state.chapter));
  const [expanded, setExpanded] = useState(
    () => new Set([current, ...ancestorsOf(contents, current)]),
  );
  const entries = useMemo(
    () => matches ?? visibleEntries(contents, expanded),
    [contents, matches, expanded],
  );
  const [firstRow] = useState(() => Math.max(0, entries.indexOf(current) - LEAD_IN));
  const tallestScript = useMemo(
    () => scriptOf(contents.find(({ title }) => startsRightToLeft(title))?.title, language),
    [contents, language],
  );

  const toggle = useCallback((at) => {
    setExpanded((before) => {
      const after = new Set(before);
      if (!after.delete(at)) after.add(at);
      return after;
    });
  }, []);

  if (entries.length === 0) {
    return <EmptyState icon="search-outline" message={t('reader.contents.noMatch')} />;
  }
  // The middle entry speaks for the book, as front matter is often in another language.
  const rtl = startsRightToLeft(contents[contents.length >> 1].title);
  const showsParents = query !== '' && contents.some(({ level }) => level > 1);
  const rowHeight = rowHeightOf({ script: tallestScript, showsParents, fontScale });
  const renderItem = ({ item: at }) => (
    <ContentsRow
      at={at}
      height={rowHeight}
      entry={contents[at]}
      parent={showsParents ? contents[ancestorsOf(contents, at)[0]] : undefined}
      depth={query ? 0 : contents[at].level - 1}
      isCurrent={at === current}
      isExpanded={!query && hasChildren(contents, at) ? expanded.has(at) : undefined}
      onToggle={toggle}
    />
  );
  return (
    <Direction rtl={rtl} style={styles.list}>
      <LongList
        key={query}
        testID="contents"
        data={entries}
        keyExtractor={String}
        firstIndex={query ? 0 : firstRow}
        keyboardShouldPersistTaps="handled"
        renderItem={renderItem}
      />
    </Direction>
  );
}

export default memo(ContentsList);

const styles = StyleSheet.create({ list: { flex: 1 } });
