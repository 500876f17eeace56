import { useMemo } from 'react';
import { SectionList } from 'react-native';
import QueueBar from '../components/downloads/QueueBar';
import StorageCard from '../components/downloads/StorageCard';
import StoredBookRow from '../components/downloads/StoredBookRow';
import VolumeRow from '../components/downloads/VolumeRow';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import { useT } from '../i18n';
import { useShelfChecked } from '../store/books';
import { useJobs } from '../store/downloads';
import { useShelf } from '../store/shelf';
import { listContent } from '../theme';
import { groupByBook } from '../utils/downloads/groups';

const renderHeading = ({ section: { book, data, entries } }) => (
  <StoredBookRow book={book} volumes={data} entries={entries} />
);
const renderVolume = ({ section, item }) => <VolumeRow book={section.book} volume={item} />;

export default function DownloadsScreen({ navigation }) {
  const t = useT();
  const jobs = useJobs();
  const shelf = useShelf();
  const shelfChecked = useShelfChecked();
  const sections = useMemo(
    () =>
      groupByBook(jobs, shelf).map(({ book, volumes, entries }) => ({
        key: book.id,
        data: volumes,
        book,
        entries,
      })),
    [jobs, shelf],
  );

  if (sections.length === 0) {
    const action = { label: t('download.browse'), onPress: () => navigation.navigate('Library') };
    return (
      <Screen title={t('tab.downloads')}>
        {shelfChecked ? (
          <EmptyState icon="cloud-download-outline" message={t('download.empty')} action={action} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('tab.downloads')} scroll={false} footer={<QueueBar />}>
      <SectionList
        sections={sections}
        renderSectionHeader={renderHeading}
        renderItem={renderVolume}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContent}
        ListHeaderComponent={StorageCard}
      />
    </Screen>
  );
}
