import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Chip from './Chip';

/** Chooses one of `options`: `[{ value, label, ...chipProps }]`. `label` names the group aloud. */
export default function ChipGroup({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: option, ...chipProps }) => (
        <Chip
          key={String(option)}
          selected={option === value}
          onPress={() => onChange(option)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
