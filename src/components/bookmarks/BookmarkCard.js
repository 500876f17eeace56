import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { removeBookmarks } from '../../store/bookmarks';
import { editNote } from '../../store/noteEditor';
import { space, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import usePlaceName from './usePlaceName';

/** `detail` is the position line, and `children` go above the note. */
export default function BookmarkCard({ volumeId, mark, detail, onOpen, children }) {
  const t = useT();
  const place = usePlaceName()(mark);
  return (
    <Card testID="bookmark" flush style={styles.card}>
      <Touchable style={styles.body} onPress={onOpen}>
        <View style={styles.heading}>
          <AppText variant="row">{place}</AppText>
          {detail ? (
            <AppText variant="detail" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        {children}
        {mark.note ? (
          <AppText tone="accent" align="natural" numberOfLines={8}>
            {mark.note}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon={mark.note ? 'create-outline' : 'chatbubble-outline'}
          size={19}
          tone="accent"
          label={t(mark.note ? 'bookmarks.editNote' : 'bookmarks.addNoteTo', { place })}
          onPress={() => editNote(volumeId, mark.id)}
        />
        <IconButton
          icon="trash-outline"
          size={19}
          tone="muted"
          label={t('bookmarks.remove', { place })}
          onPress={() => removeBookmarks(volumeId, [mark])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  body: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: { paddingEnd: 2 * TOUCH_TARGET - space.md },
  actions: { position: 'absolute', top: 0, end: 0, flexDirection: 'row' },
});
