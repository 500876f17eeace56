/** The characters in the bundled Urdu texts that Noto Nastaliq Urdu cannot draw. */
const LACKING = /[\u0674\u06e4\ufe85]/;

/** The script that draws all of an Urdu text: Nastaliq, or else the Arabic font. */
export const scriptForUrdu = (text) => (LACKING.test(text) ? 'arabic' : 'urdu');
