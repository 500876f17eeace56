import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import ChoiceCard from './ChoiceCard';

/** Chooses one of `options` as a `ChipGroup` does, with a card for each. */
export default function CardGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: option, label: title, ...cardProps }) => (
        <ChoiceCard
          key={String(option)}
          title={title}
          selected={option === value}
          onPress={() => onChange(option)}
          {...cardProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
