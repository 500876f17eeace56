import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useNetwork } from '../../store/network';
import { space } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import {
  ANY_TRADITION,
  booksInSection,
  booksOfTradition,
  inTitleOrder,
  SECTIONS,
} from '../../utils/library/sections';
import EmptyState from '../EmptyState';
import Pager from '../Pager';
import BookList from './BookList';
import ContinueReading from './ContinueReading';
import { DownloadSection, Filters } from './filters';

/** The books of a `tradition`, in a `section` that a swipe changes. */
function Shelves({ books, section, tradition, onSection, onTradition }) {
  const t = useT();
  const { isLow } = useWindowShape();
  const online = useNetwork((state) => state.online);
  const ordered = useMemo(() => inTitleOrder(books), [books]);

  function showAll() {
    onSection('all');
    onTradition(ANY_TRADITION);
  }
  const empty = (
    <EmptyState
      icon="library-outline"
      message={t('library.noneHere')}
      action={{ label: t('library.showAll', { count: books.length }), onPress: showAll }}
    />
  );

  function renderPage(page) {
    const shown = booksInSection(booksOfTradition(ordered, tradition), page);
    const download = online ? (
      <DownloadSection books={shown} section={page} tradition={tradition} kind="plain" />
    ) : null;
    const header = (
      <View style={styles.header}>
        <Filters books={books} tradition={tradition} onTradition={onTradition}>
          {isLow ? null : <ContinueReading />}
        </Filters>
        {isLow ? null : download}
      </View>
    );
    return (
      <BookList books={shown} header={header} footer={isLow ? download : null} empty={empty} />
    );
  }

  return <Pager pages={SECTIONS} current={section} onChange={onSection} renderPage={renderPage} />;
}

export default memo(Shelves);

const styles = StyleSheet.create({ header: { gap: space.xs } });
