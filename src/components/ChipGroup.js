import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { useTextWidth } from '../theme/windowShape';
import Chip from './Chip';

/**
 * Chooses one of `options`: `[{ value, label, ...chipProps }]`. `label` names the group aloud.
 * With `fill`, the chips share the width of their rows.
 */
export default function ChipGroup({ label, options, value, onChange, fill, style }) {
  const paddingHorizontal = useTextWidth(space.xs);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: option, style: chipStyle, ...chipProps }) => (
        <Chip
          key={String(option)}
          selected={option === value}
          onPress={() => onChange(option)}
          style={[fill && { flexGrow: 1, paddingHorizontal }, chipStyle]}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
