import { ActivityIndicator, StyleSheet } from 'react-native';
import { useT } from '../i18n';
import { space, useColors } from '../theme';

export default function Loading() {
  const t = useT();
  const colors = useColors();
  return (
    <ActivityIndicator
      // On phones this component does not read aria-label.
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xl } });
