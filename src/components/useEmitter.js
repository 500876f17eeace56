import { useLayoutEffect, useState } from 'react';

function createEmitter() {
  let callbacks = {};
  return {
    emit: (name, ...args) => callbacks[name]?.(...args),
    follow(props) {
      callbacks = props;
    },
  };
}

/** A lasting function that calls the newest callback of a given name among `props`. */
export function useEmitter(props) {
  const [{ emit, follow }] = useState(createEmitter);
  useLayoutEffect(() => follow(props));
  return emit;
}
