import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One of a row of text tabs, underlined when it is selected. */
export default function Tab({ label, selected, textProps, style, ...touchableProps }) {
  const colors = useColors();
  const underline = { borderColor: selected ? colors.accent : 'transparent' };
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      style={[styles.tab, underline, style]}
      {...touchableProps}
    >
      <AppText variant="label" tone={selected ? 'accent' : 'muted'} align="center" {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
  },
});
