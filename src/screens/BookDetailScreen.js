import { FlatList, StyleSheet, View } from 'react-native';
import Colophon from '../components/downloads/Colophon';
import DownloadAll from '../components/downloads/DownloadAll';
import NotInLibrary from '../components/downloads/NotInLibrary';
import QueueBar from '../components/downloads/QueueBar';
import TitlePage from '../components/downloads/TitlePage';
import VolumeRow from '../components/downloads/VolumeRow';
import { titleOf } from '../components/downloads/wording';
import Screen from '../components/Screen';
import { useLanguage, useT } from '../i18n';
import { useBook } from '../store/books';
import { listContent, space } from '../theme';

export default function BookDetailScreen({ route }) {
  const t = useT();
  const language = useLanguage();
  const book = useBook(route.params.bookId);
  if (!book) {
    return (
      <Screen title={t('tab.library')}>
        <NotInLibrary message={t('book.unknown')} />
      </Screen>
    );
  }

  const isSet = book.volumes.length > 1;
  const header = (
    <View style={styles.header}>
      <TitlePage book={book} />
      {isSet ? <DownloadAll book={book} /> : null}
    </View>
  );
  return (
    <Screen
      title={titleOf(book, language)}
      scroll={false}
      footer={isSet ? <QueueBar bookId={book.id} /> : null}
    >
      <FlatList
        data={book.volumes}
        renderItem={({ item }) => <VolumeRow book={book} volume={item} />}
        initialNumToRender={20}
        contentContainerStyle={listContent}
        ListHeaderComponent={header}
        ListFooterComponent={<Colophon book={book} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
