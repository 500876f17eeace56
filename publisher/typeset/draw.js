import { PDFName } from '@cantoo/pdf-lib';
import { plainBlock } from '../text/runs.js';
import { EM } from './fonts.js';
import { linesOf } from './lines.js';
import { LINE_END } from './shape.js';
import { HEAD, INKS, ORNAMENT_HEIGHT, PAGE } from './styles.js';
import { embedFont, widened, WIDENING } from './volumeFont.js';

/** The share of a line's pitch that lies above its baseline. */
const ABOVE_BASELINE = 0.66;

const rounded = (number, places = 1) => Math.round(number * 10 ** places) / 10 ** places;
const numbers = (...values) => values.map((value) => rounded(value)).join(' ');

const colourOf = (hex) =>
  [...Buffer.from(hex.slice(1), 'hex')].map((part) => rounded(part / 255, 3)).join(' ');
const FILLS = Object.fromEntries(
  Object.entries(INKS).map(([ink, hex]) => [ink, `${colourOf(hex)} rg`]),
);

const rule = (left, y, length) => `${numbers(left, y - 0.3, length, 0.6)} re f`;

/** A lozenge between two rules. */
function ornament(y) {
  const [x, radius, gap, length] = [PAGE.width / 2, 3.5, 9.5, 54];
  return [
    rule(x - gap - length, y, length),
    rule(x + gap, y, length),
    `${numbers(x - radius, y)} m ${numbers(x, y + radius)} l`,
    `${numbers(x + radius, y)} l ${numbers(x, y - radius)} l f`,
  ];
}

/** The title on the right; on the left the printed number, then the note that it continues. */
function headLines({ title, note, number }) {
  const lineOf = (text, style) => linesOf(plainBlock('head', text), style).slice(0, 1);
  const numbered = lineOf(number, HEAD.number);
  const noted = lineOf(note, HEAD.text).map((line) => ({
    ...line,
    left: PAGE.side + numbered[0].width + HEAD.gap,
  }));
  // PDFium takes a page of short lines for vertical writing, and copies them out of order. So the
  // title's line begins at the far margin, with a `blank` of this many font units.
  const titled = lineOf(title, HEAD.text).map((line) => ({
    ...line,
    left: PAGE.side,
    blank: ((line.left - PAGE.side) / line.size) * EM,
  }));
  return [...titled, ...noted, ...numbered];
}

/** A page's lines, each with its baseline `y`, and the operators that draw its rules. */
function layOut({ head, lines, spacing, drop = 0 }, height) {
  const placed = (head ? headLines(head) : []).map((line) => ({ line, y: height - HEAD.baseline }));
  const rules = head ? [rule(PAGE.side, height - HEAD.rule, PAGE.width - 2 * PAGE.side)] : [];
  let top = height - PAGE.top - drop;
  for (const [at, line] of lines.entries()) {
    if (at > 0) top -= line.above * spacing;
    placed.push({ line, y: top - line.pitch * ABOVE_BASELINE * spacing });
    top -= line.height * spacing;
    if (line.ruled) rules.push(...ornament(top + (ORNAMENT_HEIGHT / 2) * spacing));
  }
  return { placed, rules };
}

/** One operator shows a whole line, unless its ink changes. */
function contentOf({ placed, rules }, strings) {
  let content = `${FILLS.rule} ${rules.join(' ')} BT ${100 / WIDENING} Tz`;
  const current = { x: 0, y: 0 };
  for (const [row, { line, y: baseline }] of placed.entries()) {
    if (line.size !== current.size) {
      content += ` /F ${rounded(line.size, 2)} Tf`;
    }
    const [x, y] = [rounded(line.left), rounded(baseline)];
    content += `\n${numbers(x - current.x, y - current.y)} Td`;
    Object.assign(current, { x, y, size: line.size });

    // PDFium would not copy a line that is the same as the one above it.
    const end = strings.get(LINE_END).repeat(1 + (row % 2));
    const afterSpace = line.stretch ? `)${-widened(line.stretch)}(` : '';
    for (const [at, { shaped, isSpace }] of line.pieces.entries()) {
      // A space goes with the word after it: PDFium drops a stretch that ends an operator.
      const { ink } = line.pieces[isSpace ? at + 1 : at] ?? current;
      const changesInk = ink !== current.ink;
      if (changesInk) content += `${at > 0 ? ')]TJ' : ''} ${FILLS[(current.ink = ink)]}`;
      if (changesInk || at === 0) content += '[(';
      if (at === 0) content += line.blank ? `${end})${-widened(line.blank)}(` : end;
      content += strings.get(shaped) + (isSpace ? afterSpace : '');
    }
    content += `${end})]TJ`;
  }
  return Buffer.from(`${content} ET`, 'latin1');
}

/** Draws pages `{ head?, lines, spacing, drop? }` into an empty document. */
export function drawPages(document, pages, height) {
  const { context, catalog } = document;
  const layouts = pages.map((page) => layOut(page, height));
  const uses = new Map();
  const count = (shaped) => uses.set(shaped, (uses.get(shaped) ?? 0) + 1);
  for (const { line } of layouts.flatMap(({ placed }) => placed)) {
    count(LINE_END);
    for (const { shaped } of line.pieces) count(shaped);
  }
  const font = embedFont(context, uses);
  // The pages inherit their size and their font, which leaves little to read on the way to one.
  catalog.Pages().set(PDFName.MediaBox, context.obj([0, 0, PAGE.width, height]));
  catalog.Pages().set(PDFName.Resources, context.obj({ Font: { F: font.ref } }));
  for (const layout of layouts) {
    const { node } = document.addPage();
    const content = context.flateStream(contentOf(layout, font.strings));
    node.set(PDFName.Contents, context.register(content));
    for (const inherited of [PDFName.MediaBox, PDFName.Resources]) node.delete(inherited);
  }
}
