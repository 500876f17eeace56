import { useState } from 'react';
import { isSecondTap } from '../taps/guard';
import { useEmitter } from '../useEmitter';
import { keptWidth } from './limits';

/**
 * `emit` is a lasting function that calls the newest callback of a given name among `props`.
 * `isOpening` holds until it has told of a first page on the screen, or of an error.
 */
export function usePageEvents(props) {
  const [isOpening, setIsOpening] = useState(true);
  const { trim = 0, slide = 0, onTap } = props;
  const ending =
    (callback) =>
    (...args) => {
      setIsOpening(false);
      callback?.(...args);
    };
  const emit = useEmitter({
    ...props,
    onShown: ending(props.onShown),
    onError: ending(props.onError),
    // An engine counts across its own view, which a trim has made wider than what is seen.
    onTap({ x, y }) {
      if (!isSecondTap()) onTap?.({ x: (x + slide - trim) / keptWidth(trim), y });
    },
  });
  return { emit, isOpening };
}
