import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRtl } from './Direction';

const MIN_SWIPE = 60;

export default function Pager({ pages, current, onChange, renderPage }) {
  const rtl = useIsRtl();
  const start = useRef(null);

  function onTouchStart({ nativeEvent }) {
    start.current = nativeEvent.changedTouches[0];
  }

  function onTouchEnd({ nativeEvent }) {
    const end = nativeEvent.changedTouches[0];
    const across = end.pageX - start.current.pageX;
    const down = end.pageY - start.current.pageY;
    if (Math.abs(across) < Math.max(MIN_SWIPE, 2 * Math.abs(down))) return;
    const next = pages[pages.indexOf(current) + (across < 0 === rtl ? -1 : 1)];
    if (next) onChange(next);
  }

  return (
    <View
      key={current}
      testID="pager"
      style={styles.fill}
      onTouchStart={onTouchStart}
      onTouchEnd={onTouchEnd}
    >
      {renderPage(current)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
