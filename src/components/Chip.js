import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One choice. Its `role` is radio among alternatives, or checkbox when it stands alone. */
export default function Chip({
  label,
  selected,
  role = 'radio',
  script,
  size,
  style,
  ...touchableProps
}) {
  const colors = useColors();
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
      {selected ? <Icon name="checkmark" size={16} tone="accent" /> : null}
      <AppText
        variant="label"
        script={script}
        size={size}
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
