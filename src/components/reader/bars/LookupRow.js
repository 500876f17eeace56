import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { findVolume } from '../../../store/books';
import { jumpBack, jumpToHit, stayHere } from '../../../store/reader/jumps';
import { chooseView } from '../../../store/reader/preferences';
import { clearQuery } from '../../../store/reader/session';
import { closeResult, openResult, useSearch } from '../../../store/bookSearch';
import { space, TOUCH_TARGET } from '../../../theme';
import { labelAt } from '../../../utils/reader/place';
import AppText from '../../AppText';
import usePlaceName from '../../books/usePlaceName';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Touchable from '../../Touchable';
import Floating from '../Floating';
import { BAR_TEXT } from '../look';
import { useReader, useSession, useShownView, useSitting } from '../session';

function BackButton({ place, isShort }) {
  const t = useT();
  const session = useSession();
  const isHere = useReader((state) => state.stored.volume.id === place.volumeId);
  // The place may have been left before the volume's printed numbers had loaded.
  const printed = useReader((state) => isHere && labelAt(state.labels, place.page));
  const named = { page: place.page, label: printed || place.label };
  const inline = usePlaceName('inline')(named);
  const short = usePlaceName('short')(named);
  const number = findVolume(place.volumeId)?.volume.number;
  const label = t(isHere ? 'reader.backTo' : 'reader.backToVolume', { place: inline, number });
  const shortLabel = isHere ? short : t('reader.volumeShort', { number });
  return (
    <Touchable
      testID="back-to-page"
      aria-label={label}
      style={styles.back}
      onPress={() => jumpBack(session)}
    >
      <Icon name="arrow-undo-outline" size={18} tone="accent" />
      <AppText variant="label" tone="accent" style={styles.shrinks} {...BAR_TEXT}>
        {isShort ? shortLabel : label}
      </AppText>
    </Touchable>
  );
}

/** A PDF cannot mark a hit, so this leads to the text, which does. It shares the room of `children`. */
function ShowInText({ isShort, children }) {
  const t = useT();
  const bookId = useReader((state) => state.stored.book.id);
  return (
    <Touchable testID="show-hit" style={styles.offer} onPress={() => chooseView(bookId, 'text')}>
      {children}
      <AppText variant={children ? 'caption' : 'label'} tone="accent" {...BAR_TEXT}>
        {t(isShort ? 'search.showHit.short' : 'search.showHit')}
      </AppText>
    </Touchable>
  );
}

function Stepper({ current, offersText }) {
  const t = useT();
  const session = useSession();
  const count = useSearch((state) => state.results.length);
  const query = useSearch((state) => state.query);
  const step = (by) => jumpToHit(session, openResult(current + by), query);
  const position = (
    <AppText role="status" variant="detail" style={styles.figures} {...BAR_TEXT}>
      {t('search.position', { number: current + 1, count })}
    </AppText>
  );
  return (
    <>
      {offersText ? (
        <ShowInText isShort>{position}</ShowInText>
      ) : (
        <View style={styles.offer}>{position}</View>
      )}
      <IconButton
        repeats
        icon="chevron-up"
        label={t('search.previous')}
        disabled={current === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        repeats
        icon="chevron-down"
        label={t('search.next')}
        disabled={current === count - 1}
        onPress={() => step(1)}
      />
    </>
  );
}

/** One slim row: the way back from a jump, the way to a hit's words, and the steps through the results. */
export default function LookupRow() {
  const t = useT();
  const session = useSession();
  const place = useSitting((sitting) => sitting.history.at(-1));
  const isMarking = useReader((state) => state.query !== null);
  const current = useSearch((state) => (isMarking ? state.current : null));
  const isStepping = current !== null;
  const isAtHit = useReader((state) => isMarking && state.hasText && state.visit?.isHit);
  const offersText = useShownView() === 'pdf' && Boolean(isAtHit);
  if (!place && !isStepping && !offersText) return null;
  const closesSearch = isStepping || !place;

  function hideResults() {
    closeResult();
    clearQuery(session);
  }

  return (
    <Floating pill testID={isStepping ? 'search-stepper' : undefined}>
      {place ? <BackButton place={place} isShort={isStepping || offersText} /> : null}
      {isStepping ? <Stepper current={current} offersText={offersText} /> : null}
      {offersText && !isStepping ? <ShowInText isShort={Boolean(place)} /> : null}
      <IconButton
        icon="close"
        size={18}
        tone="muted"
        label={t(closesSearch ? 'search.close' : 'reader.stayHere')}
        onPress={closesSearch ? hideResults : () => stayHere(session)}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({
  back: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: space.md,
  },
  shrinks: { flexShrink: 1 },
  offer: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingStart: space.md,
  },
  figures: { fontVariant: ['tabular-nums'] },
});
