import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { useT } from '../../i18n';
import { readPassage } from '../../store/volumeIndex';
import { space, useColors } from '../../theme';
import { PAPERS } from '../../theme/papers';
import AppText, { scriptOf } from '../AppText';
import { useEntryName } from '../books/usePlaceName';
import Card from '../Card';

/** About as tall as a snippet, so that the list holds still while they are read. */
const SNIPPET_ROOM = 72;

/**
 * Reads a hit's `{ label, block, offset, parts }` once its row is drawn. Gives undefined until
 * then, and null if the text cannot be read. `query` is from `parseQuery`.
 */
function usePassage({ volumeId, page, kind }, query) {
  const key = `${volumeId}/${page}/${kind}/${query.text}`;
  const [read, setRead] = useState(null);

  useEffect(() => {
    let isWanted = true;
    readPassage({ volumeId, page, kind }, query).then(
      (passage) => isWanted && setRead({ key, passage }),
    );
    return () => {
      isWanted = false;
    };
  }, [volumeId, page, kind, query, key]);

  return read?.key === key ? read.passage : undefined;
}

/** A passage's wording with the matching `parts` marked. `language` is the book's. */
function Snippet({ parts = [], language, ...textProps }) {
  const marked = { backgroundColor: PAPERS[useColors().isDark ? 'night' : 'white'].hit };
  const script = scriptOf(parts.map(({ text }) => text).join(''), language);
  return (
    <AppText script={script} align="natural" {...textProps}>
      {parts.map(({ text, isMatch }, at) =>
        isMatch ? (
          <Text key={at} testID="search-match" style={marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

/**
 * A page that a search found, with its wording. `hit` is `{ volumeId, volumeNumber?, page, kind }`,
 * and `onOpen` is given its passage if that has been read.
 */
export default function HitCard({ hit, query, language, onOpen, style, ...cardProps }) {
  const t = useT();
  const nameOf = useEntryName();
  const passage = usePassage(hit, query);
  const place = nameOf({ page: hit.page, label: passage?.label }, passage?.number);
  const citation =
    hit.volumeNumber === undefined ? place : t('search.place', { number: hit.volumeNumber, place });
  function open() {
    Keyboard.dismiss();
    onOpen(passage ?? undefined);
  }
  return (
    <Card style={[styles.card, style]} onPress={open} {...cardProps}>
      <View style={styles.heading}>
        <AppText variant="label" tone="accent" style={styles.citation}>
          {citation}
        </AppText>
        {hit.kind === 'exact' ? null : (
          <AppText testID="search-kind" variant="detail" tone="muted">
            {t(`search.kind.${hit.kind}`)}
          </AppText>
        )}
      </View>
      {passage ? <Snippet parts={passage.parts} language={language} /> : null}
      {passage === undefined ? <View style={styles.awaited} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  citation: { flexShrink: 1 },
  awaited: { height: SNIPPET_ROOM },
});
