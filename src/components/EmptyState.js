import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** `action` is an optional set of `Button` props: what to do next. */
export default function EmptyState({ icon, message, action, testID }) {
  return (
    <View testID={testID} style={styles.empty}>
      <Icon name={icon} size={48} tone="muted" />
      <AppText tone="muted" align="center">
        {message}
      </AppText>
      {action ? <Button kind="secondary" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
