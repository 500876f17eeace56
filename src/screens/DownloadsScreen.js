import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFreshCatalog } from '../components/books/useFreshCatalog';
import { DownloadBooks, UpdateAll } from '../components/downloads/DownloadBooks';
import QueueBar from '../components/downloads/QueueBar';
import StorageCard from '../components/downloads/StorageCard';
import StoredBookRow from '../components/downloads/StoredBookRow';
import VolumeRow from '../components/downloads/VolumeRow';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import UnevenList from '../components/UnevenList';
import { useT } from '../i18n';
import { useShelfChecked } from '../store/books';
import { useCatalog } from '../store/catalog';
import { useJobs } from '../store/downloads';
import { useShelf } from '../store/shelf';
import { listContent, space } from '../theme';
import { groupByBook } from '../utils/downloads/groups';

const SCREENFUL = 12;

const rowsOf = (groups) =>
  groups.flatMap((group) => [
    { key: `book/${group.book.id}`, group },
    ...group.volumes.map((volume) => ({ key: `volume/${volume.id}`, book: group.book, volume })),
  ]);

const renderRow = ({ item: { group, book, volume } }) =>
  group ? <StoredBookRow {...group} /> : <VolumeRow book={book} volume={volume} />;

function Header() {
  return (
    <View style={styles.group}>
      <StorageCard />
      <UpdateAll />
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
      <UnevenList
        data={rows}
        renderItem={renderRow}
        screenful={SCREENFUL}
        contentContainerStyle={listContent}
        ListHeaderComponent={Header}
        ListFooterComponent={WholeLibrary}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
