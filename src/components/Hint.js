import { StyleSheet } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';

/** A quiet line that explains the controls beside it. */
export default function Hint(textProps) {
  return <AppText variant="detail" tone="muted" style={styles.hint} {...textProps} />;
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.xs } });
