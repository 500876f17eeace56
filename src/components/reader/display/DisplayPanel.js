import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { MODES, setMode, useMode } from '../../../store/readerPreferences';
import { mayHaveLabels, openOverlay } from '../../../store/readerSession';
import { space } from '../../../theme';
import ChipGroup from '../../ChipGroup';
import ListRow from '../../ListRow';
import BrightnessSlider from './BrightnessSlider';
import Floating from '../Floating';
import PaperSwatches from './PaperSwatches';
import { useReader, useSession } from '../session';

/** Floats above the bottom bar and not in a dialog, so that each choice shows on the page at once. */
export default function DisplayPanel() {
  const t = useT();
  const session = useSession();
  const bookId = useReader((state) => state.stored.book.id);
  const canBeNumbered = useReader((state) => state.isNumberedByHand || !mayHaveLabels(state));
  const mode = useMode(bookId);
  return (
    <Floating testID="display-panel">
      <ScrollView contentContainerStyle={styles.content}>
        <PaperSwatches />
        <BrightnessSlider />
        <ChipGroup
          label={t('reader.mode')}
          options={MODES.map((value) => ({
            value,
            label: t(`reader.mode.${value}`),
            testID: `mode-${value}`,
          }))}
          value={mode}
          onChange={(chosen) => setMode(bookId, chosen)}
          style={styles.modes}
        />
        {canBeNumbered ? (
          <ListRow
            testID="open-numbering"
            icon="pricetag-outline"
            title={t('reader.numbering')}
            style={styles.numbering}
            onPress={() => openOverlay(session, 'numbering')}
          />
        ) : null}
      </ScrollView>
    </Floating>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.sm },
  modes: { justifyContent: 'center' },
  numbering: { paddingHorizontal: 0, marginBottom: -space.sm },
});
