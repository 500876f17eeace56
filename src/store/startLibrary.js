export const startLibrary = () => () => {};
