import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

const DRAW_DISTANCE = 250;
const HOLD_FIRST_ROW = { minIndexForVisible: 0 };

function FromTheMiddle({ firstIndex, ...listProps }) {
  const [isLoaded, setLoaded] = useState(false);
  return (
    // On phones FlashList misplaces every scroll by its own offset within its parent.
    <View style={styles.frame}>
      <FlashList
        initialScrollIndex={firstIndex}
        // Rows beyond the screen wait, so that they do not delay the first frame.
        drawDistance={isLoaded ? DRAW_DISTANCE : 0}
        onLoad={() => setLoaded(true)}
        {...listProps}
      />
    </View>
  );
}

/**
 * A long list whose rows differ in height, opened at `firstIndex`, which must not change.
 * `screenful` is about how many rows fill a phone. With `holdsPlace`, the first row in view stays
 * put while others change size.
 */
export default function UnevenList({ firstIndex = 0, screenful, holdsPlace, ...listProps }) {
  // FlatList draws its first screen in one pass, but only FlashList can open among uneven rows.
  if (firstIndex > 0) return <FromTheMiddle firstIndex={firstIndex} {...listProps} />;
  return (
    <FlatList
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      maintainVisibleContentPosition={holdsPlace ? HOLD_FIRST_ROW : undefined}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
