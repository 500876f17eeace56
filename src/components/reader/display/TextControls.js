import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import {
  setShowsVowels,
  setSpacing,
  setTextSize,
  SPACINGS,
  TEXT_SIZE,
  useTextLook,
} from '../../../store/reader/preferences';
import { space } from '../../../theme';
import { readsRightToLeft } from '../../../utils/reader/direction';
import AppText from '../../AppText';
import ChipGroup from '../../ChipGroup';
import IconButton from '../../IconButton';
import Slider from '../../Slider';
import SwitchRow from '../../SwitchRow';
import { useReader } from '../session';

/** A button moves the size by a step that can be seen. The slider reaches the sizes between. */
const SIZE_STEP = 2;

/** The size, line spacing and vowel marks of the text view. */
export default function TextControls() {
  const t = useT();
  const { size, spacing, showsVowels } = useTextLook();
  const hasVowels = useReader((state) => readsRightToLeft(state.stored.book));
  const sizeText = t('reader.text.points', { size });
  return (
    <>
      <View style={styles.size}>
        <AppText testID="text-size" variant="label" style={styles.points}>
          {sizeText}
        </AppText>
        <IconButton
          testID="text-smaller"
          repeats
          icon="remove"
          tone="accent"
          label={t('reader.text.smaller')}
          disabled={size <= TEXT_SIZE.min}
          onPress={() => setTextSize(size - SIZE_STEP)}
        />
        <Slider
          label={t('reader.text.size')}
          valueText={sizeText}
          value={size}
          {...TEXT_SIZE}
          onChange={setTextSize}
          style={styles.slider}
        />
        <IconButton
          testID="text-larger"
          repeats
          icon="add"
          tone="accent"
          label={t('reader.text.larger')}
          disabled={size >= TEXT_SIZE.max}
          onPress={() => setTextSize(size + SIZE_STEP)}
        />
      </View>
      <ChipGroup
        fill
        label={t('reader.text.spacing')}
        options={SPACINGS.map((value) => ({
          value,
          label: t(`reader.text.spacing.${value}`),
          testID: `spacing-${value}`,
        }))}
        value={spacing}
        onChange={setSpacing}
      />
      {hasVowels ? (
        <SwitchRow
          testID="text-vowels"
          title={t('reader.text.vowels')}
          value={showsVowels}
          style={styles.vowels}
          onChange={setShowsVowels}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  size: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm },
  points: { minWidth: 44, fontVariant: ['tabular-nums'] },
  slider: { flex: 1 },
  vowels: { paddingHorizontal: 0, paddingVertical: 0 },
});
