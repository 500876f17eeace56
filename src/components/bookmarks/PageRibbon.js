import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useT } from '../../i18n';
import { useColors } from '../../theme';
import useVolumeMarks, { useMarkedSpans } from './useVolumeMarks';

/** A ribbon that hangs from the top of its parent while the page is bookmarked or holds a marked passage. */
export default function PageRibbon({ volume, page }) {
  const t = useT();
  const colors = useColors();
  const isMarked = useVolumeMarks(volume).some((placed) => placed.page === page);
  const isCrossed = useMarkedSpans(volume).some(
    ({ start, end }) => start.page < page && page <= end.page,
  );
  if (!isMarked && !isCrossed) return null;
  return (
    <View
      testID="page-ribbon"
      accessible
      role="img"
      aria-label={t('bookmarks.marked')}
      style={styles.ribbon}
    >
      {/* It is long enough to show below the top bar. */}
      <Svg width={14} height={60} viewBox="0 0 14 60">
        <Path d="M0 0h14v60l-7-7-7 7z" fill={colors.gold} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: { position: 'absolute', top: 0, end: 2, pointerEvents: 'none' },
});
