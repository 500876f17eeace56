import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import AppText from '../AppText';

export default function BookHeading({ title, count }) {
  const t = useT();
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" tone="muted">
        {t('bookmarks.count', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  title: { flexShrink: 1 },
});
