// The browser's twin of lines.js. It can be asked at any time.

export const watchLines = () => null;

export function topOfLine({ text }, at) {
  const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let left = at; left >= 0 && nodes.nextNode(); left -= nodes.currentNode.length) {
    const start = Math.min(left, nodes.currentNode.length - 1);
    range.setStart(nodes.currentNode, start);
    range.setEnd(nodes.currentNode, start + 1);
  }
  // A character that opens a line also has an empty box at the end of the line before.
  const box = [...range.getClientRects()].at(-1);
  if (!box) return 0;
  const lineHeight = parseFloat(getComputedStyle(text).lineHeight);
  const middle = box.top + box.height / 2 - text.getBoundingClientRect().top;
  return Math.floor(middle / lineHeight) * lineHeight;
}
