import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { useIsRtl } from './Direction';

/** A decorative Ionicons glyph. Back and forward arrows follow the layout's direction. */
export default function Icon({ name, size = 22, tone = 'text' }) {
  const colors = useColors();
  const mirrored = useIsRtl() && /-(back|forward|undo)/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
