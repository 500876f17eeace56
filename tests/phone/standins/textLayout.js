// Lays out the text view, as jest does not. It follows React Native's sources: a view's `offsetTop`
// and `offsetHeight` are ready in layout effects; a Text reports its lines in a later event; and a
// scroll view obeys a changed `contentOffset`, then moves by as much as its first visible child has.
import { ScrollView, StyleSheet, Text, View } from 'react-native';

const MARK_HEIGHT = 26;
const LETTER_EMS = 0.45;

const mounted = { rows: new Set(), texts: new Set() };
export const textDevice = { scroller: null };

const styleOf = (instance, prop = 'style') => StyleSheet.flatten(instance.props[prop]);
const isRow = ({ props }) => /^row-\d+\/\d+$/.test(props?.testID);
const isScroller = (view) => view instanceof ScrollView && view.props.testID === 'text-view';
const stringOf = (node) =>
  [node].flat(Infinity).reduce((text, child) => text + (child?.props?.children ?? child ?? ''), '');

function ancestorOf(instance, isWanted) {
  let fiber = instance._reactInternals;
  while (!(fiber.stateNode?._reactInternals && isWanted(fiber.stateNode))) fiber = fiber.return;
  return fiber.stateNode;
}

function linesOf(text) {
  const { fontSize, lineHeight } = styleOf(text);
  const { width } = styleOf(ancestorOf(text, isScroller));
  const room = width - 2 * styleOf(ancestorOf(text, isRow)).paddingHorizontal;
  const widthOf = (words) => words.replace(/\p{M}/gu, '').length * fontSize * LETTER_EMS;
  const lines = [''];
  for (const word of stringOf(text.props.children).match(/\S*\s*/g)) {
    if (lines.at(-1) && widthOf(lines.at(-1) + word.trim()) > room) lines.push('');
    lines[lines.length - 1] += word;
  }
  return lines.map((line, at) => ({ text: line, y: at * lineHeight, height: lineHeight }));
}

const textIn = (row) => [...mounted.texts].find((text) => text.row === row);
const hasMark = (row) => [row.props.children].flat(2).some((child) => child?.props?.label);
const textTopIn = (row) => styleOf(row).paddingTop + (hasMark(row) ? MARK_HEIGHT : 0);
const heightOfText = (text) => (text ? text.lines.length * text.lines[0].height : 60);
const heightOfRow = (row) => textTopIn(row) + heightOfText(textIn(row));

function rowsIn(scroller) {
  const order = ({ props }) => props.testID.match(/\d+/g).reduce((page, at) => page * 1e3 + +at);
  return [...mounted.rows]
    .filter((row) => row.scroller === scroller)
    .sort((a, b) => order(a) - order(b));
}

function topOfRow(row) {
  const rows = rowsIn(row.scroller);
  const { paddingTop } = styleOf(row.scroller, 'contentContainerStyle');
  return rows
    .slice(0, rows.indexOf(row))
    .reduce((top, each) => top + heightOfRow(each), paddingTop);
}

Object.defineProperties(View.prototype, {
  offsetTop: {
    get() {
      return topOfRow(this);
    },
  },
  offsetHeight: {
    get() {
      return heightOfRow(this);
    },
  },
});
Object.assign(View.prototype, {
  componentDidMount() {
    if (!isRow(this)) return;
    this.scroller = ancestorOf(this, isScroller);
    mounted.rows.add(this);
  },
  componentWillUnmount() {
    mounted.rows.delete(this);
  },
});

Object.defineProperties(Text.prototype, {
  offsetTop: {
    get() {
      return textTopIn(this.row);
    },
  },
  offsetHeight: {
    get() {
      return heightOfText(this);
    },
  },
});
Object.assign(Text.prototype, {
  componentDidMount() {
    if (!this.props.onTextLayout) return;
    this.row = ancestorOf(this, isRow);
    this.lines = linesOf(this);
    mounted.texts.add(this);
    Promise.resolve().then(() => this.props.onTextLayout({ nativeEvent: { lines: this.lines } }));
  },
  componentWillUnmount() {
    mounted.texts.delete(this);
  },
});

function contentHeightOf(scroller) {
  const last = rowsIn(scroller).at(-1);
  const { paddingBottom } = styleOf(scroller, 'contentContainerStyle');
  return topOfRow(last) + heightOfRow(last) + paddingBottom;
}

/** The event that the scroll view would send now. */
export const scrollEventOf = (scroller) => ({
  nativeEvent: {
    contentOffset: { x: 0, y: scroller.y },
    contentSize: { height: contentHeightOf(scroller) },
  },
});

export function moveScroller(scroller, y) {
  const { paddingTop, paddingBottom } = styleOf(scroller, 'contentContainerStyle');
  scroller.y = Math.max(
    0,
    Math.min(y, contentHeightOf(scroller) - paddingTop - paddingBottom - 12),
  );
  const event = scrollEventOf(scroller);
  Promise.resolve().then(() => scroller.props.onScroll(event));
}

Object.assign(ScrollView.prototype, {
  componentDidMount() {
    if (isScroller(this))
      textDevice.scroller = Object.assign(this, { y: this.props.contentOffset.y });
  },
  getSnapshotBeforeUpdate() {
    if (!isScroller(this) || !this.props.maintainVisibleContentPosition) return null;
    const row = rowsIn(this).find((each) => topOfRow(each) + heightOfRow(each) > this.y);
    return { row, top: topOfRow(row) };
  },
  componentDidUpdate(before, _, held) {
    if (!isScroller(this)) return;
    const { y } = this.props.contentOffset;
    const moved =
      (y === before.contentOffset.y ? this.y : y) + (held ? topOfRow(held.row) - held.top : 0);
    if (moved !== this.y) moveScroller(this, moved);
  },
  componentWillUnmount() {
    if (textDevice.scroller === this) textDevice.scroller = null;
  },
});

/** The laid-out lines whose middles lie between two depths of the view. */
export function linesBetween(top, bottom) {
  const { scroller } = textDevice;
  return rowsIn(scroller).flatMap((row) => {
    const origin = topOfRow(row) + textTopIn(row) - scroller.y;
    const isInside = ({ y, height }) =>
      origin + y + height / 2 > top && origin + y + height / 2 < bottom;
    return (textIn(row)?.lines ?? []).filter(isInside).map(({ text }) => text);
  });
}
