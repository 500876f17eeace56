import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** The browser's twin of Scroller. A browser's own anchoring lets go at the very top. */
export default function Scroller({ startY, style, ...scrollProps }) {
  const scroller = useRef(null);
  const rowTops = useRef([]);

  useLayoutEffect(() => {
    scroller.current.scrollTop = startY;
  }, [startY]);

  useLayoutEffect(() => {
    const node = scroller.current;
    const left = rowTops.current.filter(({ row }) => row.isConnected);
    const kept = left.findLast(({ top }) => top <= node.scrollTop) ?? left[0];
    const shift = kept ? kept.row.offsetTop - kept.top : 0;
    if (shift !== 0) node.scrollTop += shift;
    rowTops.current = Array.from(node.firstChild.children, (row) => ({ row, top: row.offsetTop }));
  });

  return (
    <ScrollView ref={scroller} tabIndex={0} style={[styles.scroller, style]} {...scrollProps} />
  );
}

const styles = StyleSheet.create({ scroller: { overflowAnchor: 'none', outlineStyle: 'none' } });
