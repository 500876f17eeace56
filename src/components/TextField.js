import { StyleSheet, TextInput, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import useInputLook from './useInputLook';

/** A labelled input with its `error`, or else its `hint`, below it. */
export default function TextField({ label, error, hint, style, ...inputProps }) {
  const colors = useColors();
  const look = useInputLook(inputProps.value);
  const frame = {
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.control,
  };
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        {...look}
        style={[styles.input, inputProps.multiline && styles.multiline, frame, look.style]}
        {...inputProps}
      />
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="detail"
          tone={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
});
