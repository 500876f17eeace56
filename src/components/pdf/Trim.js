import { useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { clamp } from '../../utils/numbers';
import { keptWidth } from './limits';

/** A finger that has moved this far, in points, has shown which way it means to go. */
const SLOP = 12;

/**
 * Hides `trim` of the pages' width at each side, by making their view wider than its frame. To the
 * view that is a resize, so it draws sharp and loads nothing again. A scan's text is seldom centred,
 * so the view lies `slide` of that width to the right, and a sideways drag proposes another to `onSlide`.
 */
export default function Trim({ trim = 0, slide = 0, onSlide, onLayout, children }) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [width, setWidth] = useState(0);
  const drag = useRef(null);

  useEffect(() => translateX.setValue(slide * width), [translateX, slide, width]);

  function measure(event) {
    setWidth(event.nativeEvent.layout.width);
    onLayout?.(event);
  }

  function touch({ nativeEvent: { touches } }) {
    const [{ pageX, pageY }] = touches;
    release();
    if (touches.length === 1) drag.current = { pageX, pageY };
  }

  function follow({ nativeEvent: { touches } }) {
    const from = drag.current;
    if (!from) return;
    const [dx, dy] = [touches[0].pageX - from.pageX, touches[0].pageY - from.pageY];
    if (from.slide === undefined && Math.abs(dy) > SLOP) drag.current = null;
    else if (from.slide !== undefined || Math.abs(dx) > SLOP) {
      from.slide = clamp(slide + dx / width, -trim, trim);
      translateX.setValue(from.slide * width);
    }
  }

  function release() {
    if (drag.current?.slide !== undefined) onSlide(drag.current.slide);
    drag.current = null;
  }

  // It only listens: a view that took the touch would stop scrolling and zooming on Android.
  const listeners = onSlide &&
    trim > 0 && {
      onTouchStart: touch,
      onTouchMove: follow,
      onTouchEnd: release,
      onTouchCancel: release,
    };
  const marginHorizontal = `${(-100 * trim) / keptWidth(trim)}%`;
  return (
    <Animated.View
      testID="page-trim"
      style={[styles.fill, { marginHorizontal, transform: [{ translateX }] }]}
      onLayout={measure}
      {...listeners}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
