import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'selected', tone: 'accent' },
  danger: { fill: 'dangerFill', tone: 'danger' },
  plain: { tone: 'accent' },
};

export default function Button({ label, icon, kind = 'primary', style, ...touchableProps }) {
  const colors = useColors();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
      <AppText variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
