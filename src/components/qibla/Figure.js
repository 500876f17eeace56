import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import AppText from '../AppText';
import Card from '../Card';

const WIDTH = 136;

/** A number over its meaning. */
export default function Figure({ value, label, testID }) {
  const flexBasis = useTextWidth(WIDTH);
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
