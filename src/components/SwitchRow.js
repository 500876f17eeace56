// eslint-disable-next-line no-restricted-imports -- This is the one place that guards it.
import { Switch } from 'react-native';
import { useColors } from '../theme';
import ListRow from './ListRow';
import { claimTap } from './taps/guard';

export default function SwitchRow({ value, onChange, testID, ...rowProps }) {
  const colors = useColors();
  const toggle = (
    <Switch
      testID={testID}
      // On phones this component does not read aria-label.
      accessibilityLabel={rowProps.title}
      hitSlop={12}
      value={value}
      onValueChange={(isOn) => claimTap() && onChange(isOn)}
      trackColor={{ false: colors.control, true: colors.accent }}
      thumbColor={colors.thumb}
      activeThumbColor={colors.thumb}
    />
  );
  return <ListRow end={toggle} {...rowProps} />;
}
