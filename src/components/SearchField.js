import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useT } from '../i18n';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { startsRightToLeft } from '../utils/text/script';
import { useIsRtl } from './Direction';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const t = useT();
  const colors = useColors();
  const layoutIsRtl = useIsRtl();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.accent : colors.control;
  const textIsRtl = value ? startsRightToLeft(value) : layoutIsRtl;
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }, style]}>
      <Icon name="search-outline" size={18} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={value}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text, textAlign: textIsRtl ? 'right' : 'left' }]}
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
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
