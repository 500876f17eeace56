import { StyleSheet, View } from 'react-native';
import { jumpToMatch } from '../../../store/readerJumps';
import { useToast } from '../../../store/toast';
import { space, TOUCH_TARGET } from '../../../theme';
import SearchStepper from './SearchStepper';
import BackToPage from './BackToPage';
import DisplayPanel from '../display/DisplayPanel';
import NextVolumeOffer from '../volumes/NextVolumeOffer';
import ScrubberPreview from './ScrubberPreview';
import { useReader, useSession, useVisit } from '../session';

/** The space between the bars, where cards stack up from the bottom. */
export default function FloatingStack() {
  const session = useSession();
  const { book, volume } = useReader((state) => state.stored);
  const showsMatch = useVisit((visit) => visit.lastMatch?.volumeId === volume.id);
  const overlay = useReader((state) => state.overlay);
  const isScrubbing = useReader((state) => state.scrubbedPage !== null);
  const hasToast = useToast((state) => state.toast !== null);

  function renderCards() {
    if (isScrubbing) return <ScrubberPreview />;
    if (overlay) return overlay === 'display' ? <DisplayPanel /> : null;
    return (
      <>
        <BackToPage />
        <NextVolumeOffer />
        {showsMatch ? (
          <SearchStepper book={book} onJump={(match) => jumpToMatch(session, match)} />
        ) : null}
      </>
    );
  }

  return <View style={[styles.stack, hasToast && styles.aboveToast]}>{renderCards()}</View>;
}

const styles = StyleSheet.create({
  stack: {
    flex: 1,
    width: '100%',
    maxWidth: 500,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  aboveToast: { paddingBottom: TOUCH_TARGET + space.xl },
});
