import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BookmarkList from '../components/bookmarks/BookmarkList';
import TransferDialog from '../components/bookmarks/TransferDialog';
import EmptyState from '../components/EmptyState';
import FilterField from '../components/FilterField';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import useWhileFocused from '../components/useWhileFocused';
import { useT } from '../i18n';
import { useBookmarks } from '../store/bookmarks';
import { column, space } from '../theme';
import { bookmarksByBook } from '../utils/bookmarks/listing';

export default function BookmarksScreen({ navigation }) {
  const t = useT();
  const records = useWhileFocused(useBookmarks);
  const groups = useMemo(() => bookmarksByBook(records), [records]);
  const [query, setQuery] = useState('');
  const [isTransferring, setTransferring] = useState(false);

  const transfer = (
    <IconButton
      testID="bookmarks-transfer"
      icon="ellipsis-horizontal-circle-outline"
      label={t('bookmarks.transfer')}
      onPress={() => setTransferring(true)}
    />
  );
  const toLibrary = {
    label: t('bookmarks.openLibrary'),
    onPress: () => navigation.navigate('Library'),
  };
  return (
    <Screen title={t('tab.bookmarks')} actions={transfer} scroll={false}>
      {groups.length === 0 ? (
        <EmptyState icon="bookmark-outline" message={t('bookmarks.empty')} action={toLibrary} />
      ) : (
        <View style={styles.content}>
          <FilterField
            testID="bookmarks-search"
            label={t('bookmarks.search')}
            query={query}
            onQuery={setQuery}
            style={styles.search}
          />
          <BookmarkList groups={groups} query={query} />
        </View>
      )}
      {isTransferring ? <TransferDialog onClose={() => setTransferring(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flex: 1 },
  search: { marginHorizontal: space.lg, marginTop: space.md, marginBottom: space.xs },
});
