import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../theme';
import AppText from './AppText';

/** A centred title over an optional position line, with round buttons at the sides. */
export default function Header({ title, subtitle, level = 1, start, end }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{start}</View>
      <View style={styles.middle}>
        <AppText
          role="heading"
          aria-level={level}
          variant={subtitle ? 'row' : 'title'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.side, styles.end]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  side: { flexDirection: 'row', minWidth: TOUCH_TARGET },
  end: { justifyContent: 'flex-end' },
  middle: { flex: 1, paddingHorizontal: space.xs },
});
