import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import AppText from '../AppText';

const SIZE = 36;

/** A volume's number in an eight-pointed star, which turns gold once the volume is stored. */
export default function VolumeSeal({ number, stored }) {
  const colors = useColors();
  const square = [styles.square, { backgroundColor: stored ? colors.gold : colors.control }];
  const inner = [styles.inner, { backgroundColor: stored ? colors.goldFill : colors.card }];
  return (
    <View aria-hidden style={styles.seal}>
      <View style={square} />
      <View style={[square, styles.turned]} />
      <View style={inner} />
      <View style={[inner, styles.turned]} />
      <AppText variant="label" tone={stored ? 'goldText' : 'muted'} allowFontScaling={false}>
        {String(number)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', width: 28, height: 28, borderRadius: 2 },
  inner: { position: 'absolute', width: 26, height: 26, borderRadius: 1 },
  turned: { transform: [{ rotate: '45deg' }] },
});
