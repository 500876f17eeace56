import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useT } from '../i18n';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import useInputLook from './useInputLook';

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const t = useT();
  const colors = useColors();
  const look = useInputLook(value);
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.accent : colors.control;
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }, style]}>
      <Icon name="search-outline" size={18} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        {...look}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={value}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChangeText={onChangeText}
        style={[styles.input, look.style]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
