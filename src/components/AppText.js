import { Platform, StyleSheet, Text } from 'react-native';
import { useLanguage } from '../i18n';
import { useColors } from '../theme';
import { typeStyle } from '../theme/type';
import { startsRightToLeft } from '../utils/text/script';
import { useIsRtl } from './Direction';

/** The script for text of unknown origin: an interface string, a title or a user's note. */
export function scriptOf(text, language) {
  if (typeof text !== 'string' || !startsRightToLeft(text)) return 'latin';
  return language === 'ur' ? 'urdu' : 'arabic';
}

function textAlignOf(align, layoutIsRtl, textIsRtl) {
  if (align === 'center') return 'center';
  const onRight = { start: layoutIsRtl, end: !layoutIsRtl, natural: textIsRtl }[align];
  // Phones swap left and right inside a right-to-left layout; browsers do not.
  const swapped = layoutIsRtl && Platform.OS !== 'web';
  return onRight === swapped ? 'left' : 'right';
}

const looks = new Map();

/** Each look is made once: a style that is built for each text is much of the cost of a list. */
function lookOf(variant, script, size, color, textAlign) {
  const key = `${variant} ${script} ${size} ${color} ${textAlign}`;
  if (!looks.has(key)) {
    const writingDirection = script === 'latin' ? 'ltr' : 'rtl';
    const look = { ...typeStyle(variant, script, size), color, textAlign, writingDirection };
    looks.set(key, StyleSheet.create({ look }).look);
  }
  return looks.get(key);
}

/**
 * All text in the app. `tone` names a theme colour. `script` is latin, arabic, quran or urdu, and
 * is guessed when left out. `align` is start, end or center of the layout, or natural: the side
 * where the text's own script begins.
 */
export default function AppText({
  variant = 'body',
  tone = 'text',
  align = 'start',
  script,
  size,
  style,
  children,
  ...textProps
}) {
  const colors = useColors();
  const language = useLanguage();
  const layoutIsRtl = useIsRtl();
  const shownScript = script ?? scriptOf(children, language);
  const textIsRtl = shownScript !== 'latin';
  const textAlign = textAlignOf(align, layoutIsRtl, textIsRtl);
  const look = lookOf(variant, shownScript, size, colors[tone], textAlign);
  return (
    <Text style={[look, style]} {...textProps}>
      {children}
    </Text>
  );
}
