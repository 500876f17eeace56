import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';

/** This grows with the text size, until the second figure moves below the first. */
const WIDTH = 136;

/** A number over its meaning. */
export default function Figure({ value, label, testID }) {
  const flexBasis = WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={[styles.figure, { flexBasis }]}>
      <AppText testID={testID} variant="display" script="latin" align="center">
        {value}
      </AppText>
      <AppText variant="detail" tone="muted" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
