import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DRAW_DISTANCE = 250;

/** A FlashList that opens at `firstIndex`, whatever the heights of the rows before it. */
export default function LongList({ firstIndex, ...listProps }) {
  const [isLoaded, setLoaded] = useState(false);
  // Scrolling to the first row would hide the header.
  const [initialScrollIndex] = useState(firstIndex || undefined);
  return (
    // On phones FlashList misplaces every scroll by its own offset within its parent.
    <View style={styles.frame}>
      <FlashList
        initialScrollIndex={initialScrollIndex}
        // Rows beyond the screen wait, so that they do not delay the first frame.
        drawDistance={isLoaded ? DRAW_DISTANCE : 0}
        onLoad={() => setLoaded(true)}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
