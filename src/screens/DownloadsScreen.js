import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFreshCatalog } from '../components/books/useFreshCatalog';
import AddPdfButton from '../components/downloads/AddPdfButton';
import { DownloadBooks, UpdateAll } from '../components/downloads/DownloadBooks';
import QueueBar from '../components/downloads/QueueBar';
import StorageCard from '../components/downloads/StorageCard';
import StoredBookRow from '../components/downloads/StoredBookRow';
import VolumeRow from '../components/downloads/VolumeRow';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import LongList from '../components/LongList';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useShelfChecked } from '../store/books';
import { useCatalog } from '../store/catalog';
import { useJobs } from '../store/downloads';
import { useShelf } from '../store/shelf';
import { column, space } from '../theme';
import { groupByBook } from '../utils/downloads/groups';
import { isOwn } from '../utils/library/ownPdfs';

/** A finished book moves down the list, and the view must not go with it. */
const STAY_PUT = { disabled: true };

const rowsOf = (groups) =>
  groups.flatMap((group) => [
    ...(isOwn(group.book) ? [] : [{ key: `book/${group.book.id}`, group }]),
    ...group.volumes.map((volume) => ({ key: `volume/${volume.id}`, book: group.book, volume })),
  ]);

const keyOf = ({ key }) => key;

// The key keeps a row's open question or refusal from being recycled into another volume's.
const renderRow = ({ item: { key, group, book, volume } }) => (
  <View key={key} style={styles.row}>
    {group ? <StoredBookRow {...group} /> : <VolumeRow book={book} volume={volume} isTitled />}
  </View>
);

function Header() {
  return (
    <View style={[styles.group, styles.row]}>
      <StorageCard />
      <UpdateAll />
      <AddPdfButton testID="add-pdf" />
    </View>
  );
}

function WholeLibrary() {
  const t = useT();
  const books = useCatalog((catalog) => catalog.books);
  return (
    <View style={styles.group}>
      <DownloadBooks
        testID="download-library"
        kind="secondary"
        books={books}
        name={t('download.wholeLibrary')}
      />
    </View>
  );
}

export default function DownloadsScreen({ navigation }) {
  const t = useT();
  const jobs = useJobs();
  const shelf = useShelf();
  const shelfChecked = useShelfChecked();
  const rows = useMemo(() => rowsOf(groupByBook(jobs, shelf)), [jobs, shelf]);
  useFreshCatalog();

  if (rows.length === 0) {
    const action = { label: t('download.browse'), onPress: () => navigation.navigate('Library') };
    return (
      <Screen title={t('tab.downloads')}>
        {shelfChecked ? (
          <>
            <EmptyState
              icon="cloud-download-outline"
              message={t('download.empty')}
              action={action}
            />
            <AddPdfButton testID="add-pdf" />
            <WholeLibrary />
          </>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('tab.downloads')} scroll={false} footer={<QueueBar />}>
      <LongList
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={STAY_PUT}
        contentContainerStyle={styles.content}
        ListHeaderComponent={Header}
        ListFooterComponent={WholeLibrary}
        ListFooterComponentStyle={styles.row}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.lg },
  row: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
  group: { gap: space.sm },
});
