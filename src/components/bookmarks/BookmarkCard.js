import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { removeBookmarks } from '../../store/bookmarks';
import { editNote } from '../../store/noteEditor';
import { space, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import usePlaceName from '../books/usePlaceName';

const ACTIONS_WIDTH = 2 * TOUCH_TARGET - space.md;

/** `detail` is the position line, and `children` go above the note. */
export default function BookmarkCard({ volumeId, mark, detail, onOpen, children }) {
  const t = useT();
  const place = usePlaceName()(mark);
  return (
    <Card testID="bookmark" flush style={styles.card}>
      <Touchable style={styles.body} onPress={onOpen}>
        <AppText variant="row" style={styles.besideActions}>
          {place}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone="muted" style={styles.detail}>
            {detail}
          </AppText>
        ) : null}
        {children}
        {mark.note ? (
          <AppText tone="accent" align="natural" numberOfLines={8}>
            {mark.note}
          </AppText>
        ) : null}
      </Touchable>
      <IconButton
        icon={mark.note ? 'create-outline' : 'chatbubble-outline'}
        size={19}
        tone="accent"
        label={t(mark.note ? 'bookmarks.editNote' : 'bookmarks.addNoteTo', { place })}
        style={styles.edit}
        onPress={() => editNote(volumeId, mark.id)}
      />
      <IconButton
        icon="trash-outline"
        size={19}
        tone="muted"
        label={t('bookmarks.remove', { place })}
        style={styles.remove}
        onPress={() => removeBookmarks(volumeId, [mark])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  body: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  besideActions: { paddingEnd: ACTIONS_WIDTH },
  detail: { paddingEnd: ACTIONS_WIDTH, marginTop: -space.xs },
  edit: { position: 'absolute', top: 0, end: TOUCH_TARGET },
  remove: { position: 'absolute', top: 0, end: 0 },
});
