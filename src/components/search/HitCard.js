import { Keyboard, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import usePlaceName from '../books/usePlaceName';
import Card from '../Card';
import Snippet from './Snippet';
import usePassage from './usePassage';

/** About as tall as a snippet, so that the list holds still while they are read. */
const SNIPPET_ROOM = 72;

/**
 * A page that a search found, with its wording. `hit` is `{ volumeId, volumeNumber?, page, kind }`,
 * and `onOpen` is given its passage if that has been read.
 */
export default function HitCard({ hit, query, language, onOpen, style, ...cardProps }) {
  const t = useT();
  const nameOf = usePlaceName();
  const passage = usePassage(hit, query);
  const { series = 'number', label } = passage?.number ?? {};
  const number = label && t(`find.point.${series}`, { number: label });
  // A book with no printed pages is cited by its numbers.
  const page = (passage?.label || !number) && nameOf({ page: hit.page, label: passage?.label });
  const place = joinFacts([page, number]);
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
