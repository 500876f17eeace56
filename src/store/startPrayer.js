export const startPrayer = () => () => {};
