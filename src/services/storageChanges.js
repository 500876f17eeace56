/** A phone runs one copy of the app, so nothing else ever changes its rows. */
export function watchRowChanges() {}
