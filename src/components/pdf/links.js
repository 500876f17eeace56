/** A PDF may name any scheme, such as `javascript:` or `file:`. Only web addresses are followed. */
export const isWebLink = (url) => /^https?:\/\/\S/i.test(url);
