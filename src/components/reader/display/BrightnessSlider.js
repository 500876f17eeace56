import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { MIN_BRIGHTNESS, setBrightness, useReaderLook } from '../../../store/readerPreferences';
import { space } from '../../../theme';
import Icon from '../../Icon';
import Slider from '../../Slider';

export default function BrightnessSlider() {
  const t = useT();
  const brightness = useReaderLook((look) => look.brightness);
  return (
    <View style={styles.row}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
});
