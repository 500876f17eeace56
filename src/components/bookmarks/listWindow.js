/**
 * `FlatList` props that draw one screenful at first. Unlike FlashList, which lays out every row
 * and measures in several passes, it then opens as quickly with thousands of rows as with ten.
 */
export const QUICK_FIRST_DRAW = { initialNumToRender: 7, maxToRenderPerBatch: 5, windowSize: 5 };
