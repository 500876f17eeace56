import { StyleSheet } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.md, paddingHorizontal: space.xs } });
