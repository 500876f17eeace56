import { PDFHexString, PDFName, ReadingDirection } from '@cantoo/pdf-lib';

/** A new range starts wherever the labels stop counting up by one. */
function labelRanges(labels) {
  return labels.flatMap((label, at) => {
    const previous = labels[at - 1];
    const continues = label
      ? previous && Number(label) === Number(previous) + 1
      : previous === null;
    if (continues) return [];
    return [at, label ? { S: 'D', St: Number(label) } : {}];
  });
}

function addOutline(document, contents) {
  const { context } = document;
  const pages = document.getPages();
  const root = { ref: context.nextRef(), children: [] };
  const open = [root];
  for (const entry of contents) {
    open.length = entry.level;
    const node = { ...entry, ref: context.nextRef(), children: [] };
    open.at(-1).children.push(node);
    open.push(node);
  }

  function write({ ref, children }, fields, count) {
    const ends = children.length > 0 && {
      First: children[0].ref,
      Last: children.at(-1).ref,
      Count: count,
    };
    context.assign(ref, context.obj({ ...fields, ...ends }));
    children.forEach((child, at) => {
      const item = {
        Title: PDFHexString.fromText(child.title),
        Dest: [pages[child.page - 1].ref, 'XYZ', null, pages[child.page - 1].getHeight(), null],
        Parent: ref,
        Prev: children[at - 1]?.ref,
        Next: children[at + 1]?.ref,
      };
      // A negative count shows the item closed.
      write(child, item, -child.children.length);
    });
  }
  write(root, { Type: 'Outlines' }, root.children.length);
  document.catalog.set(PDFName.of('Outlines'), root.ref);
}

/** Gives a PDF the title, direction, outline and page labels of its index, for other readers. */
export function addNavigation(document, { title, author, rtl, labels, contents }) {
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setAuthor(author);
  document.catalog
    .getOrCreateViewerPreferences()
    .setReadingDirection(rtl ? ReadingDirection.R2L : ReadingDirection.L2R);
  if (labels.some(Boolean)) {
    const ranges = document.context.obj({ Nums: labelRanges(labels) });
    document.catalog.set(PDFName.of('PageLabels'), ranges);
  }
  if (contents.length > 0) addOutline(document, contents);
}
