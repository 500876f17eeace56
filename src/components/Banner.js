import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A lasting note, or a failure when `danger` is set. `action` is an optional set of `Button` props. */
export default function Banner({ icon, message, danger, action, style, testID }) {
  const colors = useColors();
  const backgroundColor = danger ? colors.dangerFill : colors.goldFill;
  return (
    <View
      testID={testID}
      role={danger ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon
        name={icon ?? (danger ? 'alert-circle-outline' : 'information-circle-outline')}
        size={20}
        tone={danger ? 'danger' : 'goldText'}
      />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      {action ? <Button kind="plain" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
