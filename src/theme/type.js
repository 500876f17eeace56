const VARIANTS = {
  display: { size: 26, weight: '800' },
  title: { size: 18, weight: '700' },
  row: { size: 16, weight: '600' },
  body: { size: 15, weight: '400' },
  label: { size: 14, weight: '600' },
  detail: { size: 13, weight: '400' },
  caption: { size: 11, weight: '500' },
};

/** `scale` evens out the fonts' apparent sizes; `leading` leaves room for their marks. */
const SCRIPTS = {
  latin: { scale: 1, leading: 1.35 },
  arabic: { family: 'Amiri', scale: 1.15, leading: 2 },
  quran: { family: 'AmiriQuran', scale: 1.15, leading: 2.45 },
  urdu: { family: 'Nastaliq', scale: 1, leading: 2.4, smallest: 12 },
};

/** The font style of a variant in a script. An explicit `size` is used as given. */
export function typeStyle(variant, script, size) {
  const { family, scale, leading, smallest = 0 } = SCRIPTS[script];
  const fontSize = size ?? Math.max(smallest, Math.round(VARIANTS[variant].size * scale));
  const lineHeight = Math.round(fontSize * leading);
  // The bundled fonts have one weight, and Android swaps in the system font for any other.
  return family
    ? { fontSize, lineHeight, fontFamily: family }
    : { fontSize, lineHeight, fontWeight: VARIANTS[variant].weight };
}

/** A field's font. Nastaliq is too tall for one, so Urdu is typed in Amiri as Arabic is. */
export const inputStyle = (rtl) =>
  rtl
    ? {
        fontSize: 18,
        fontFamily: SCRIPTS.arabic.family,
        textAlign: 'right',
        writingDirection: 'rtl',
      }
    : { fontSize: 16, textAlign: 'left' };
