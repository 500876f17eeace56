import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { space } from '../../theme';
import { storedBytes } from '../../utils/downloads/records';
import { joinFacts } from '../../utils/text/facts';
import ListRow from '../ListRow';
import DeleteButton from './DeleteButton';
import { titleOf } from '../books/naming';
import { formatSize } from '../books/sizes';

/** Heads a book's volumes in Downloads. It opens the book, and deletes the whole set. */
export default function StoredBookRow({ book, volumes, entries }) {
  const t = useT();
  const navigation = useNavigation();
  const title = titleOf(book, useLanguage());
  const bytes = storedBytes(entries);
  const facts = [t('book.volumes', { count: volumes.length }), bytes > 0 && formatSize(t, bytes)];
  return (
    <View style={styles.heading}>
      <ListRow
        testID={`downloaded-book-${book.id}`}
        title={title}
        detail={joinFacts(facts)}
        style={styles.title}
        onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
      />
      {volumes.length > 1 && entries.length > 0 ? (
        <DeleteButton
          testID={`remove-set-${book.id}`}
          volumeIds={volumes.map(({ id }) => id)}
          name={t('download.wholeSet', { title })}
          bytes={bytes}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.md },
  title: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.xs },
});
