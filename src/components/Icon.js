import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { useColors } from '../theme';
import { useIsRtl } from './Direction';

/**
 * A decorative Ionicons glyph. Back and forward arrows follow the layout's direction. The font is
 * loaded with the others, which spares each icon the library's own check and two wrappers.
 */
export default function Icon({ name, size = 22, tone = 'text' }) {
  const colors = useColors();
  const mirrored = useIsRtl() && /-(back|forward|undo)/.test(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[tone] }, mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
