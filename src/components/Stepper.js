import { StyleSheet } from 'react-native';
import { useT } from '../i18n';
import { radius, useColors } from '../theme';
import AppText from './AppText';
import Direction from './Direction';
import IconButton from './IconButton';

/** A whole number between minus and plus buttons. `label` names it aloud, and `text` shows it. */
export default function Stepper({ label, value, text, min, max, onChange }) {
  const t = useT();
  const colors = useColors();
  return (
    <Direction rtl={false} style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        icon="remove"
        tone="accent"
        repeats
        label={t('common.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="row" align="center" style={styles.value}>
        {text}
      </AppText>
      <IconButton
        icon="add"
        tone="accent"
        repeats
        label={t('common.increase', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Direction>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  value: { minWidth: 34, fontVariant: ['tabular-nums'] },
});
