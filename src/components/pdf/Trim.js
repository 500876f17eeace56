import { useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { clamp } from '../../utils/numbers';
import { keptWidth } from './limits';

/** A finger that has moved this far, in points, has shown which way it means to go. */
const SLOP = 12;

/**
 * Hides `trim` of the pages' width at each side, by making their view wider than its frame. To the
 * view that is a resize, so it draws sharp and loads nothing again. A scan's text seldom lies alike
 * on every page, so while it `slides`, a sideways drag brings either margin back.
 */
export default function Trim({ trim = 0, slides, onLayout, children }) {
  const [translateX] = useState(() => new Animated.Value(0));
  const slide = useRef({ width: 0, offset: 0, drag: null });

  function measure(event) {
    Object.assign(slide.current, { width: event.nativeEvent.layout.width, offset: 0 });
    translateX.setValue(0);
    onLayout?.(event);
  }

  function touch({ nativeEvent: { touches } }) {
    const [{ pageX, pageY }] = touches;
    slide.current.drag = touches.length === 1 ? { pageX, pageY, from: slide.current.offset } : null;
  }

  function follow({ nativeEvent: { touches } }) {
    const { drag, width } = slide.current;
    if (!drag) return;
    const [dx, dy] = [touches[0].pageX - drag.pageX, touches[0].pageY - drag.pageY];
    if (!drag.isSideways && Math.abs(dy) > SLOP) slide.current.drag = null;
    else drag.isSideways ||= Math.abs(dx) > SLOP;
    if (!drag.isSideways) return;
    slide.current.offset = clamp(drag.from + dx, -trim * width, trim * width);
    translateX.setValue(slide.current.offset);
  }

  // It only listens: a view that took the touch would stop scrolling and zooming on Android.
  const listeners = slides && trim > 0 && { onTouchStart: touch, onTouchMove: follow };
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
