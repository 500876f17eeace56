/** The colours that the icon and the splash screen share with the theme. */
export const BRAND = { green: '#1a5c2e', gold: '#c9a96e', paper: '#faf3e3', ink: '#0d0d1a' };
