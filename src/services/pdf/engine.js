/** A phone's PDF engine is part of the app, so there is nothing to load ahead. */
export function preloadPdfEngine() {}
