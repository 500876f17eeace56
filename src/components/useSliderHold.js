import { useRef } from 'react';
import { isSecondTap } from './taps/guard';

/** What both sliders do when the thumb is held, moved and let go. */
export default function useSliderHold({ onChange, onCommit }) {
  const isHeld = useRef(false);
  return {
    hold() {
      isHeld.current = true;
    },
    move(value) {
      if (isSecondTap()) return;
      onChange(value);
      // A screen reader or a key moves the thumb without holding it, so no release follows.
      if (!isHeld.current) onCommit?.(value);
    },
    release(value) {
      isHeld.current = false;
      if (!isSecondTap()) onCommit?.(value);
    },
  };
}
