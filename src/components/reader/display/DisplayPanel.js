import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import {
  choosePaper,
  chooseView,
  MAX_TRIM,
  MIN_BRIGHTNESS,
  MODES,
  setBrightness,
  setMode,
  setTrim,
  useMode,
  usePaper,
  useReaderLook,
  useTrim,
} from '../../../store/reader/preferences';
import { mayHaveLabels, openOverlay } from '../../../store/reader/session';
import { radius, space, ThemeContext, TOUCH_TARGET, useColors } from '../../../theme';
import { PAPERS } from '../../../theme/papers';
import { seriesOf } from '../../../utils/reader/anchors';
import AppText from '../../AppText';
import ChipGroup from '../../ChipGroup';
import Icon from '../../Icon';
import ListRow from '../../ListRow';
import Slider from '../../Slider';
import Touchable from '../../Touchable';
import Floating from '../Floating';
import { paletteOn } from '../look';
import { useReader, useSession, useShownView, useWholeBook } from '../session';
import TextControls from './TextControls';

function PaperSwatches() {
  const t = useT();
  const colors = useColors();
  const chosen = usePaper();
  return (
    <View role="radiogroup" aria-label={t('reader.paper')} style={styles.swatches}>
      {Object.entries(PAPERS).map(([paper, { color }]) => {
        const isChosen = paper === chosen;
        const ring = isChosen
          ? { borderWidth: 2.5, borderColor: colors.accent }
          : { borderWidth: 1, borderColor: colors.control };
        const icon = paper === 'night' ? 'moon' : isChosen && 'checkmark';
        return (
          <Touchable
            key={paper}
            testID={`paper-${paper}`}
            role="radio"
            aria-checked={isChosen}
            style={styles.choice}
            onPress={() => choosePaper(paper)}
          >
            <View style={[styles.swatch, ring, { backgroundColor: color }]}>
              <ThemeContext value={paletteOn(paper)}>
                {icon ? <Icon name={icon} size={18} tone={isChosen ? 'accent' : 'muted'} /> : null}
              </ThemeContext>
            </View>
            <AppText variant="detail" tone={isChosen ? 'accent' : 'muted'} align="center">
              {t(`reader.paper.${paper}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function BrightnessSlider() {
  const t = useT();
  const brightness = useReaderLook((look) => look.brightness);
  return (
    <View style={styles.sliderRow}>
      <Icon name="sunny-outline" size={16} tone="muted" />
      <Slider
        testID="brightness"
        label={t('reader.brightness')}
        valueText={`${brightness}%`}
        value={brightness}
        min={MIN_BRIGHTNESS}
        max={100}
        step={5}
        onChange={setBrightness}
        style={styles.slider}
      />
      <Icon name="sunny-outline" size={24} tone="muted" />
    </View>
  );
}

function TrimSlider({ bookId }) {
  const t = useT();
  const trim = useTrim(bookId);
  const valueText = trim > 0 ? `${trim}%` : t('reader.trim.off');
  return (
    <View style={styles.sliderRow}>
      <AppText variant="detail" style={styles.trimName}>
        {t('reader.trim')}
      </AppText>
      <Slider
        testID="trim"
        label={t('reader.trim')}
        valueText={valueText}
        value={trim}
        min={0}
        max={MAX_TRIM}
        onChange={(chosen) => setTrim(bookId, chosen)}
        style={styles.slider}
      />
      <AppText variant="detail" tone="muted" align="end" style={styles.trimValue}>
        {valueText}
      </AppText>
    </View>
  );
}

/** Floats above the bottom bar and not in a dialog, so that each choice shows on the page at once. */
export default function DisplayPanel() {
  const t = useT();
  const session = useSession();
  const bookId = useReader((state) => state.stored.book.id);
  const hasText = useReader((state) => state.hasText);
  const showsText = useShownView() === 'text';
  const hasNumbers = seriesOf(useWholeBook()).length > 0;
  const canBeNumbered = useReader(
    (state) => state.isNumberedByHand || !(mayHaveLabels(state) || hasNumbers),
  );
  const mode = useMode(bookId);
  return (
    <Floating testID="display-panel">
      <ScrollView contentContainerStyle={styles.content}>
        {showsText ? <TextControls /> : null}
        <PaperSwatches />
        <BrightnessSlider />
        {showsText ? null : <TrimSlider bookId={bookId} />}
        {showsText ? null : (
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
        )}
        {hasText && !showsText ? (
          <ListRow
            testID="offer-text"
            icon="text-outline"
            title={t('reader.text.offer')}
            style={styles.link}
            onPress={() => chooseView(bookId, 'text')}
          />
        ) : null}
        {canBeNumbered && !showsText ? (
          <ListRow
            testID="open-numbering"
            icon="pricetag-outline"
            title={t('reader.numbering')}
            style={styles.link}
            onPress={() => openOverlay(session, 'numbering')}
          />
        ) : null}
      </ScrollView>
    </Floating>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'center' },
  choice: { flex: 1, maxWidth: 96, alignItems: 'center', gap: space.xs },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
  trimName: { maxWidth: '35%' },
  trimValue: { minWidth: 30 },
  content: { padding: space.lg, gap: space.sm },
  modes: { justifyContent: 'center' },
  link: { paddingHorizontal: 0, marginBottom: -space.sm },
});
