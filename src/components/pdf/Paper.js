import { Platform, StyleSheet, View } from 'react-native';
import { PAGE_SURROUND, PAPERS } from '../../theme/papers';
import Direction from '../Direction';

/** iOS has no invert filter. There, a white sheet blended by difference does the same. */
const INVERTS_BY_BLENDING = Platform.OS === 'ios';

/** Colours the pages from outside, so that a change of paper neither redraws nor reloads them. */
export default function Paper({ paper, children, ...viewProps }) {
  const { inverted, tint } = PAPERS[paper];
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
    </Direction>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', isolation: 'isolate' },
  pages: { flex: 1, backgroundColor: PAGE_SURROUND },
  inverted: { filter: Platform.select({ web: 'invert(1)', default: [{ invert: 1 }] }) },
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  inverter: { backgroundColor: PAPERS.white.color, mixBlendMode: 'difference' },
});
