// A browser has no transfer that outlives a page on every engine, and a hidden tab carries on.
export const system = undefined;
