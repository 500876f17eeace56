import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../store/settings';
import { space } from '../../theme';
import ChoiceCard from '../prayer/ChoiceCard';

/** Choice cards for one of the app's settings. `options` is `[{ value, ...cardProps }]`. */
export default function SettingChoices({ setting, label, options }) {
  const chosen = useSettings((state) => state[setting]);
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {options.map(({ value, ...cardProps }) => (
        <ChoiceCard
          key={value}
          selected={value === chosen}
          onPress={() => useSettings.setState({ [setting]: value })}
          {...cardProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
