import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { useTextWidth } from '../theme/windowShape';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const NOTE_WIDTH = 140;

/** A lasting note, or a failure when `danger` is set. `action` is an optional set of `Button` props. */
export default function Banner({ icon, message, danger, action, style, testID }) {
  const colors = useColors();
  const backgroundColor = danger ? colors.dangerFill : colors.goldFill;
  const flexBasis = useTextWidth(NOTE_WIDTH);
  return (
    <View
      testID={testID}
      role={danger ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <View style={[styles.note, { flexBasis }]}>
        <Icon
          name={icon ?? (danger ? 'alert-circle-outline' : 'information-circle-outline')}
          size={20}
          tone={danger ? 'danger' : 'goldText'}
        />
        <AppText variant="detail" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action ? <Button kind="plain" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  note: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1, paddingVertical: space.sm },
  action: { flexShrink: 1, marginStart: 'auto', paddingHorizontal: space.xs },
});
