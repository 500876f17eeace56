import { useLayoutEffect, useState } from 'react';
import { isSecondTap } from '../taps/guard';

function createEmitter(onOpened) {
  let callbacks = {};
  return {
    emit(name, ...args) {
      if (name === 'onTap' && isSecondTap()) return;
      if (name === 'onShown' || name === 'onError') onOpened();
      callbacks[name]?.(...args);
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
