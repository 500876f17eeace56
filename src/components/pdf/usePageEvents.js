import { useLayoutEffect, useState } from 'react';
import { isSecondTap } from '../taps/guard';
import { keptWidth } from './limits';

function createEmitter(onOpened) {
  let callbacks = {};

  /** An engine counts across its own view, which a trim has made wider than what is seen. */
  function tap({ x, y }) {
    const { trim = 0, slide = 0, onTap } = callbacks;
    if (!isSecondTap()) onTap?.({ x: (x + slide - trim) / keptWidth(trim), y });
  }

  return {
    emit(name, ...args) {
      if (name === 'onShown' || name === 'onError') onOpened();
      (name === 'onTap' ? tap : callbacks[name])?.(...args);
    },
    follow(props) {
      callbacks = props;
    },
  };
}

/**
 * `emit` is a lasting function that calls the newest callback of a given name among `props`.
 * `isOpening` holds until it has told of a first page on the screen, or of an error.
 */
export function usePageEvents(props) {
  const [isOpening, setIsOpening] = useState(true);
  const [{ emit, follow }] = useState(() => createEmitter(() => setIsOpening(false)));
  useLayoutEffect(() => follow(props));
  return { emit, isOpening };
}
