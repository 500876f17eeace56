import { useRef } from 'react';
import { isSecondTap } from './taps/guard';

/** What both sliders do when the thumb is held, moved and let go. */
export default function useSliderHold({ onChange, onCommit }) {
  const holding = useRef(null);
  return {
    hold() {
      holding.current = { isStray: isSecondTap() };
    },
    move(value) {
      if (holding.current?.isStray) return;
      onChange(value);
      // A screen reader or a key moves the thumb without holding it, so no release follows.
      if (!holding.current) onCommit?.(value);
    },
    release(value) {
      if (!holding.current?.isStray) onCommit?.(value);
      holding.current = null;
    },
  };
}
