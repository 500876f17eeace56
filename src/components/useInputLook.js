import { useColors } from '../theme';
import { inputStyle } from '../theme/type';
import { startsRightToLeft } from '../utils/text/script';
import { useIsRtl } from './Direction';

/** A `TextInput`'s colours, and the font and side that suit the script of its `value`. */
export default function useInputLook(value) {
  const colors = useColors();
  const layoutIsRtl = useIsRtl();
  const rtl = value ? startsRightToLeft(value) : layoutIsRtl;
  return {
    placeholderTextColor: colors.muted,
    keyboardAppearance: colors.isDark ? 'dark' : 'light',
    style: { color: colors.text, ...inputStyle(rtl) },
  };
}
