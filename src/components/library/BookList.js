import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { listContent } from '../../theme';
import BookCard from './BookCard';

export default function BookList({ books, header, empty }) {
  const navigation = useNavigation();
  const open = useCallback((bookId) => navigation.navigate('BookDetail', { bookId }), [navigation]);
  return (
    <FlatList
      data={books}
      renderItem={({ item }) => <BookCard book={item} onOpen={open} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
    />
  );
}
