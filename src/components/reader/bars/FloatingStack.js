import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { useToast } from '../../../store/toast';
import { space } from '../../../theme';
import { chapterAt, labelAt } from '../../../utils/reader/place';
import AppText from '../../AppText';
import ChapterTitle from '../ChapterTitle';
import DisplayPanel from '../display/DisplayPanel';
import Floating from '../Floating';
import { useCoverLayout, useReader } from '../session';
import { NextVolumeOffer } from '../volumes/NextVolume';
import LookupRow from './LookupRow';

function ScrubberPreview() {
  const t = useT();
  const page = useReader((state) => state.scrubbedPage);
  const label = useReader((state) => labelAt(state.labels, page));
  const chapter = useReader((state) => chapterAt(state.contents, page));
  return (
    <Floating testID="scrubber-preview" style={styles.preview}>
      {chapter ? <ChapterTitle title={chapter.title} align="center" numberOfLines={2} /> : null}
      <AppText variant="label" tone="accent" align="center">
        {t(label ? 'reader.pageAndPrinted' : 'reader.page', { page, label })}
      </AppText>
    </Floating>
  );
}

/** The space between the bars, where cards stack up from the bottom. */
export default function FloatingStack() {
  const onLayout = useCoverLayout('cards');
  const overlay = useReader((state) => state.overlay);
  const isScrubbing = useReader((state) => state.scrubbedPage !== null);
  const toastHeight = useToast((state) => state.height);

  function renderCards() {
    if (isScrubbing) return <ScrubberPreview />;
    if (overlay) return overlay === 'display' ? <DisplayPanel /> : null;
    return (
      <View testID="reader-cards" style={styles.cards} onLayout={onLayout}>
        <NextVolumeOffer />
        <LookupRow />
      </View>
    );
  }

  return (
    <View style={[styles.stack, toastHeight > 0 && { paddingBottom: toastHeight + space.xl }]}>
      {renderCards()}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, pointerEvents: 'box-none' },
  preview: { padding: space.md, pointerEvents: 'none' },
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
});
