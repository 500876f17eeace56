// A phone's PDF engine is part of its view, so nothing can be done ahead.

export function preloadPdfEngine() {}

export function openPdfAhead() {}
