// A phone runs one copy of the app, which always leads and has nobody to tell.

/** Calls `onLead` once no other copy of the app leads. Returns a function that gives way. */
export function seekLead(onLead) {
  onLead();
  return () => {};
}

/** Gives `tell`, which sends a message to the `onMessage` of every other copy, and `close`. */
export const openChannel = () => ({ tell() {}, close() {} });
