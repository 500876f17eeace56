import { ScrollView } from 'react-native';

const HOLD_FIRST_ROW = { minIndexForVisible: 0 };

/**
 * A scroll view that goes to `startY` whenever that changes, and keeps the rows in view still
 * while others are added or removed above them.
 */
export default function Scroller({ startY, ...scrollProps }) {
  return (
    <ScrollView
      // A prop reaches the view in order with the rows, where a scroll command could overtake them.
      contentOffset={{ x: 0, y: startY }}
      maintainVisibleContentPosition={HOLD_FIRST_ROW}
      scrollsToTop={false}
      {...scrollProps}
    />
  );
}
