import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { listContent, space } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import BookCard from './BookCard';

export default function BookList({ books, header, footer, empty }) {
  const navigation = useNavigation();
  const open = useCallback((bookId) => navigation.navigate('BookDetail', { bookId }), [navigation]);
  const { isWide } = useWindowShape();

  function renderBook({ item }) {
    const card = <BookCard book={item} onOpen={open} />;
    return isWide ? <View style={styles.cell}>{card}</View> : card;
  }

  return (
    <FlatList
      // A list cannot change its number of columns.
      key={isWide}
      numColumns={isWide ? 2 : 1}
      columnWrapperStyle={isWide ? styles.pair : undefined}
      data={books}
      renderItem={renderBook}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      initialNumToRender={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
    />
  );
}

const styles = StyleSheet.create({
  pair: { marginHorizontal: -space.xs },
  cell: { width: '50%', paddingHorizontal: space.xs },
});
