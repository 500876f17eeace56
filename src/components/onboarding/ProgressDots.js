import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { radius, space, useColors } from '../../theme';

export default function ProgressDots({ index, count }) {
  const t = useT();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: index + 1, steps: count })}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dot) => (
        <View
          key={dot}
          style={[
            styles.dot,
            dot === index && styles.current,
            { backgroundColor: dot <= index ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  current: { width: 24 },
});
