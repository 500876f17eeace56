export const blockText = ({ runs }) => runs.map(({ text }) => text).join('');

export const pageText = (blocks) => blocks.map(blockText).join('\n');

/** A page of which only the text is known: each of its lines is a paragraph. */
export const plainBlocks = (text) =>
  text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => ({
      kind: 'paragraph',
      runs: [{ style: 'plain', text: line }],
      continues: false,
    }));

/** As a block is stored: `[kind, runs, continues, anchors?]`, where a plain run is just its text. */
export const shorten = ({ kind, runs, continues, anchors }) => [
  kind,
  runs.map((run) => (run.style === 'plain' && Object.keys(run).length === 2 ? run.text : run)),
  continues ? 1 : 0,
  ...(anchors?.length ? [anchors] : []),
];

export const restore = ([kind, runs, continues, anchors]) => ({
  kind,
  runs: runs.map((run) => (typeof run === 'string' ? { style: 'plain', text: run } : run)),
  continues: continues === 1,
  ...(anchors && { anchors }),
});

/** The anchors of `pages` in order, each with its `page` (from 1) and `block` (from 0). */
export const anchorsOf = (pages) =>
  pages.flatMap((blocks, at) =>
    blocks.flatMap(({ anchors = [] }, block) =>
      anchors.map((anchor) => ({ ...anchor, page: at + 1, block })),
    ),
  );
