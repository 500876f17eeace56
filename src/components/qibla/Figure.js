import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';

/** A number over its meaning. */
export default function Figure({ value, label, testID }) {
  return (
    <Card style={styles.figure}>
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
  figure: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: space.sm },
});
