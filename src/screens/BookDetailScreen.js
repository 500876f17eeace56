import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import Colophon from '../components/library/Colophon';
import { DownloadBooks, UpdateAll } from '../components/downloads/DownloadBooks';
import { useFreshCatalog } from '../components/books/useFreshCatalog';
import LinkedReading from '../components/find/LinkedReading';
import NotInLibrary from '../components/library/NotInLibrary';
import QueueBar from '../components/downloads/QueueBar';
import TitlePage from '../components/library/TitlePage';
import VolumeRow from '../components/downloads/VolumeRow';
import { titleOf } from '../components/books/naming';
import Screen from '../components/Screen';
import { useLanguage, useT } from '../i18n';
import { useBook } from '../store/books';
import { column, listContent, space } from '../theme';
import { useWindowShape } from '../theme/windowShape';

export default function BookDetailScreen({ route }) {
  const t = useT();
  const language = useLanguage();
  const book = useBook(route.params.bookId);
  const { isSplit } = useWindowShape();
  useFreshCatalog();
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
      <LinkedReading book={book} params={route.params} />
      {isSplit ? null : <TitlePage book={book} />}
      {isSet ? <UpdateAll bookId={book.id} testID="update-set" /> : null}
      {isSet ? <DownloadBooks books={[book]} testID="download-all" /> : null}
    </View>
  );
  return (
    <Screen
      title={titleOf(book, language)}
      scroll={false}
      footer={isSet ? <QueueBar bookId={book.id} /> : null}
    >
      <View style={isSplit ? styles.split : styles.fill}>
        {isSplit ? (
          <ScrollView
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[listContent, styles.titlePane]}
          >
            <TitlePage book={book} />
          </ScrollView>
        ) : null}
        <FlatList
          data={book.volumes}
          renderItem={({ item }) => <VolumeRow book={book} volume={item} />}
          initialNumToRender={20}
          style={styles.fill}
          contentContainerStyle={listContent}
          ListHeaderComponent={header}
          ListFooterComponent={<Colophon book={book} />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { ...column, flex: 1, flexDirection: 'row' },
  titlePane: { paddingEnd: 0 },
  header: { gap: space.sm },
});
