import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * One choice. Its `role` is radio among alternatives, or checkbox when it stands alone.
 * The tick takes the place of its `icon`.
 */
export default function Chip({
  label,
  icon,
  selected,
  role = 'radio',
  script,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const mark = selected ? 'checkmark' : icon;
  const look = {
    backgroundColor: selected ? colors.selected : colors.card,
    borderColor: selected ? colors.accent : colors.border,
  };
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.chip, look, style]}
      {...touchableProps}
    >
      {mark ? <Icon name={mark} size={16} tone={selected ? 'accent' : 'muted'} /> : null}
      <AppText
        variant="label"
        script={script}
        tone={selected ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
