export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
