import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useT } from '../../i18n';
import {
  ancestorsOf,
  hasChildren,
  matchingEntries,
  visibleEntries,
} from '../../utils/reader/contentsTree';
import EmptyState from '../EmptyState';
import ContentsRow from './ContentsRow';
import { useReader } from './session';

/** Rows shown above the current chapter when the list opens. */
const LEAD_IN = 2;

/** The tree, opened at the current chapter, or with a `query` the entries that match it. */
export default function ContentsList({ contents, query }) {
  const t = useT();
  const current = contents.indexOf(useReader((state) => state.chapter));
  const [expanded, setExpanded] = useState(
    () => new Set([current, ...ancestorsOf(contents, current)]),
  );
  const entries = useMemo(
    () => (query ? matchingEntries(contents, query) : visibleEntries(contents, expanded)),
    [contents, query, expanded],
  );
  const [firstRow] = useState(() => Math.max(0, entries.indexOf(current) - LEAD_IN));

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
  const renderItem = ({ item: at }) => (
    <ContentsRow
      at={at}
      entry={contents[at]}
      parent={query ? contents[ancestorsOf(contents, at)[0]] : undefined}
      depth={query ? 0 : contents[at].level - 1}
      isCurrent={at === current}
      isExpanded={!query && hasChildren(contents, at) ? expanded.has(at) : undefined}
      onToggle={toggle}
    />
  );
  return (
    <FlashList
      key={query}
      testID="contents"
      data={entries}
      renderItem={renderItem}
      keyExtractor={String}
      initialScrollIndex={query ? undefined : firstRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
