import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { PAGE_SURROUND, PAPERS } from '../../theme/papers';
import Direction from '../Direction';

/** iOS has no invert filter. There, a white sheet blended by difference does the same. */
const INVERTS_BY_BLENDING = Platform.OS === 'ios';

/**
 * Colours the pages from outside, so that a change of paper neither redraws nor reloads them.
 * While `opening`, it is a bare sheet with a spinner.
 */
export default function Paper({ paper, opening, children, ...viewProps }) {
  const t = useT();
  const { inverted, tint, color, ink } = PAPERS[paper];
  return (
    <Direction rtl={false} testID="page-view" style={styles.frame} {...viewProps}>
      <View
        collapsable={false}
        style={[styles.pages, inverted && !INVERTS_BY_BLENDING && styles.inverted]}
      >
        {children}
      </View>
      {inverted && INVERTS_BY_BLENDING ? <View style={[styles.sheet, styles.inverter]} /> : null}
      <View style={[styles.sheet, { backgroundColor: tint }]} />
      {opening ? (
        <View testID="page-opening" style={[styles.sheet, { backgroundColor: color }]}>
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={ink}
            size="large"
            style={styles.spinner}
          />
        </View>
      ) : null}
    </Direction>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', isolation: 'isolate' },
  pages: { flex: 1, backgroundColor: PAGE_SURROUND },
  inverted: { filter: Platform.select({ web: 'invert(1)', default: [{ invert: 1 }] }) },
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  spinner: { flex: 1 },
  inverter: { backgroundColor: PAPERS.white.color, mixBlendMode: 'difference' },
});
