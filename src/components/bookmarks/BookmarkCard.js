import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { removeBookmarks } from '../../store/bookmarks';
import { editNote } from '../../store/noteEditor';
import { useShelf } from '../../store/shelf';
import { openVolumeIndex } from '../../store/volumeIndex';
import { space, TOUCH_TARGET, useColors } from '../../theme';
import { spansOf } from '../../utils/bookmarks/listing';
import { openingOf, passageAt } from '../../utils/quote/passage';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import BookWords from '../books/BookWords';
import { useEntryName } from '../books/usePlaceName';

const ACTIONS_WIDTH = 2 * TOUCH_TARGET - space.md;
/** More than three lines can show. */
const OPENING_LENGTH = 600;

/** The number of the hadith or entry that a marked passage lies in, once its volume's index has told. */
function useEntryNumber(volumeId, mark) {
  const volume = useShelf((shelf) => shelf[volumeId]?.volume);
  const [read, setRead] = useState(null);

  useEffect(() => {
    const [span] = volume ? spansOf([mark], volume) : [];
    if (!span) return;
    openVolumeIndex(volumeId)
      .then((index) => index && passageAt(index, span.start))
      .then(
        (passage) => setRead({ passage: mark.passage, number: passage?.number }),
        () => {},
      );
  }, [volumeId, volume, mark]);

  return read?.passage === mark.passage ? read?.number : undefined;
}

/** `detail` is the position line, `language` is the book's, and `children` go above the note. */
export default function BookmarkCard({ volumeId, mark, detail, language, onOpen, children }) {
  const t = useT();
  const { gold } = useColors();
  const place = useEntryName()(mark, useEntryNumber(volumeId, mark));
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
        {mark.passage ? (
          <View style={[styles.passage, { borderColor: gold }]}>
            <BookWords language={language} numberOfLines={3}>
              {openingOf(mark.passage.words.replaceAll('\n', ' '), OPENING_LENGTH)}
            </BookWords>
          </View>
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
  passage: { borderTopWidth: StyleSheet.hairlineWidth, marginTop: space.xs, paddingTop: space.xs },
  edit: { position: 'absolute', top: 0, end: TOUCH_TARGET },
  remove: { position: 'absolute', top: 0, end: 0 },
});
