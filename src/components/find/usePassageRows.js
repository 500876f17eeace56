import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLanguage, useT } from '../../i18n';
import { useShelf } from '../../store/shelf';
import { createShelfSearch, keepSearching } from '../../store/shelfSearch';
import { radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { tally } from '../../utils/find/tally';
import { listHits } from '../../utils/search/hits';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Banner from '../Banner';
import { titleOf } from '../books/naming';
import useOpenReader from '../books/useOpenReader';
import Button from '../Button';
import ProgressBar from '../ProgressBar';
import HitCard from '../search/HitCard';
import { aboutWork } from './wording';

const TYPING_PAUSE_MS = 150;
/** How many passages a work shows at first, and how many more each tap adds. */
const FIRST_HITS = 2;
const MORE_HITS = 20;
const NAMED_VOLUMES = 3;

/** What was found, and in how much of the library it was looked for. */
function Coverage({ search, status, sums, total }) {
  const t = useT();
  const { count, works, covered, partly, stored, searched } = sums;
  const found = t('find.found', {
    pages: t('book.pages', { count }),
    works: t('find.works', { count: works.length }),
  });
  const nothing = status === 'done' ? 'find.nothing' : 'find.nothingYet';
  const action = { searching: 'search.stop', stopped: 'find.carryOn' }[status];
  const scope = joinFacts([
    status === 'stopped' && t('find.stopped'),
    t('find.covered', { covered, count: total }),
    status === 'done' && partly > 0 && t('find.partly', { count: partly }),
  ]);
  return (
    <View testID={`shelf-${status}`} style={styles.coverage}>
      <View style={styles.line}>
        <View role="status" style={styles.text}>
          <AppText variant="label">
            {stored === 0 ? t('find.nothingStored') : count > 0 ? found : t(nothing)}
          </AppText>
          <AppText variant="detail" tone="muted">
            {scope}
          </AppText>
        </View>
        {action ? (
          <Button
            kind="plain"
            label={t(action)}
            onPress={() => search.setState({ isStopped: status === 'searching' })}
          />
        ) : null}
      </View>
      <View style={status !== 'searching' && styles.unseen} aria-hidden={status !== 'searching'}>
        <ProgressBar fraction={searched / (stored || 1)} label={t('search.searching')} />
      </View>
    </View>
  );
}

/** Names the volumes that could not be searched, so that "nothing found" is never misread. */
function Skipped({ problem, volumes }) {
  const t = useT();
  const language = useLanguage();
  const named = volumes
    .slice(0, NAMED_VOLUMES)
    .map(({ book, volume }) =>
      book.volumes.length > 1
        ? t('book.volumeOf', { title: titleOf(book, language), number: volume.number })
        : titleOf(book, language),
    );
  const others = volumes.length - named.length;
  const names = joinFacts([...named, others > 0 && t('find.others', { count: others })]);
  return <Banner testID={`shelf-${problem}`} message={t(`find.skipped.${problem}`, { names })} />;
}

const WorkHeading = memo(function WorkHeading({ book, count, near }) {
  const t = useT();
  const language = useLanguage();
  const colors = useColors();
  return (
    <View testID={`work-${book.id}`} style={[styles.line, styles.work]}>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="row">
          {titleOf(book, language)}
        </AppText>
        <AppText variant="detail" tone="muted">
          {aboutWork(t, book, language)}
        </AppText>
      </View>
      <View style={[styles.count, { backgroundColor: colors.selected }]}>
        <AppText variant="caption" tone="accent" align="center">
          {t('book.pages', { count })}
        </AppText>
        {near > 0 ? (
          <AppText variant="caption" tone="muted" align="center">
            {t(near < count ? 'find.near' : 'find.nearOnly', { count: near })}
          </AppText>
        ) : null}
      </View>
    </View>
  );
});

const Hit = memo(function Hit({ book, query, volumeId, page, kind }) {
  const openReader = useOpenReader();
  // The Reader's own results lie over these.
  const isFocused = useIsFocused();
  const volume = book.volumes.length > 1 && book.volumes.find(({ id }) => id === volumeId);
  return (
    <HitCard
      testID={isFocused ? 'search-result' : undefined}
      hit={{ volumeId, page, kind, volumeNumber: volume ? volume.number : undefined }}
      query={query}
      language={book.language}
      onOpen={({ block, offset } = {}) =>
        openReader(volumeId, { page, block, offset, q: query.text })
      }
    />
  );
});

function More({ bookId, left, onMore }) {
  const t = useT();
  const count = Math.min(left, MORE_HITS);
  return (
    <Button
      testID={`more-${bookId}`}
      kind="plain"
      icon="chevron-down"
      label={t(left > count ? 'find.moreOf' : 'find.more', { count, left })}
      onPress={() => onMore(bookId)}
    />
  );
}

function workRows({ book, found, count, near }, { query, shown, onMore }) {
  const limit = shown[book.id] ?? FIRST_HITS;
  // One last passage takes little more room than a button for it.
  const hits = listHits(found, count === limit + 1 ? count : limit);
  const left = count - hits.length;
  return [
    { key: `work/${book.id}`, Row: WorkHeading, props: { book, count, near } },
    ...hits.map((hit) => ({
      key: `hit/${hit.volumeId}/${hit.page}`,
      Row: Hit,
      props: { book, query, ...hit },
    })),
    left > 0 && { key: `more/${book.id}`, Row: More, props: { bookId: book.id, left, onMore } },
  ].filter(Boolean);
}

function skippedRows(skipped) {
  return [...new Set(skipped.map(({ problem }) => problem))].map((problem) => ({
    key: `skipped/${problem}`,
    Row: Skipped,
    props: { problem, volumes: skipped.filter((each) => each.problem === problem) },
  }));
}

/**
 * Searches everything downloaded for `text` while the screen is in view, and gives the `rows` for
 * `books`, how many pages it has found there in the works `covered`, and whether it `isDone`.
 */
export default function usePassageRows(text, books) {
  const search = useMemo(() => createShelfSearch(text), [text]);
  const { query, outcomes, isStopped } = useStore(search);
  const shelf = useShelf();
  const [opened, setOpened] = useState({});
  useFocusEffect(
    useCallback(
      () => (query && !isStopped ? keepSearching(search, TYPING_PAUSE_MS) : undefined),
      [search, query, isStopped],
    ),
  );

  return useMemo(() => {
    if (!query) return { rows: [], count: 0, covered: 0, isDone: true };
    const sums = tally(books, outcomes, shelf);
    const isDone = sums.searched === sums.stored;
    const status = isDone ? 'done' : isStopped ? 'stopped' : 'searching';
    const shown = opened.search === search ? opened.shown : {};
    const onMore = (bookId) =>
      setOpened({
        search,
        shown: { ...shown, [bookId]: (shown[bookId] ?? FIRST_HITS) + MORE_HITS },
      });
    const rows = [
      { key: 'coverage', Row: Coverage, props: { search, status, sums, total: books.length } },
      ...skippedRows(sums.skipped),
      ...sums.works.flatMap((work) => workRows(work, { query, shown, onMore })),
    ];
    return { rows, count: sums.count, covered: sums.covered, isDone };
  }, [search, query, outcomes, isStopped, books, shelf, opened]);
}

const styles = StyleSheet.create({
  coverage: { gap: space.xs, paddingHorizontal: space.xs },
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  unseen: { opacity: 0 },
  work: { paddingTop: space.sm, paddingHorizontal: space.xs },
  count: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.field },
});
