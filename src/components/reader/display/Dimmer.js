import { StyleSheet, View } from 'react-native';
import { useReaderLook } from '../../../store/readerPreferences';

/** Darkens the whole Reader, below what the phone's own brightness allows. */
export default function Dimmer() {
  const brightness = useReaderLook((look) => look.brightness);
  if (brightness === 100) return null;
  const backgroundColor = `rgba(0, 0, 0, ${(100 - brightness) / 100})`;
  return (
    <View testID="dimmer" style={[StyleSheet.absoluteFill, styles.dimmer, { backgroundColor }]} />
  );
}

const styles = StyleSheet.create({ dimmer: { pointerEvents: 'none' } });
