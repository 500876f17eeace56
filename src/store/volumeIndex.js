import { Platform } from 'react-native';
import { readRanges, readText } from '../services/files';
import { paced } from '../services/pace';
import { searchVolumes } from '../services/search/searchVolumes';
import { numberAnchorOf } from '../utils/reader/anchors';
import { labelAt } from '../utils/reader/place';
import { passageOf } from '../utils/search/marks';
import { openIndex, remembering } from '../utils/volumeIndex/open';
import { checkVolume } from './downloads';
import { useShelf } from './shelf';

/** An index of version 1 holds a volume's whole text, so only a few stay open. */
const KEPT_INDEXES = 4;
/** A phone reads a file at once, and a browser waits for another process. */
const VOLUMES_AT_ONCE = Platform.OS === 'web' ? 12 : 1;

/** A file that failed may be mended or fetched again under its name, so it is opened anew. */
let openFile;
function forgetFiles() {
  openFile = remembering(
    (name) =>
      openIndex({
        readRanges: (ranges) => readRanges(name, ranges),
        readText: () => readText(name),
        paced,
      }),
    KEPT_INDEXES,
  );
}
forgetFiles();

function reportFailure(volumeId) {
  forgetFiles();
  checkVolume(volumeId);
}

/**
 * Resolves to the index of a downloaded volume, or to null if it has none that can be opened:
 * `{ version, pageCount, hasText, labels, contents(), blocksOf(page), anchors() }`. The functions
 * reject if the file is damaged, which is then fetched again.
 */
export async function openVolumeIndex(volumeId) {
  const name = useShelf.getState()[volumeId]?.indexPath;
  if (!name) return null;
  const reporting = (read) => (page) =>
    read(page).catch((error) => {
      reportFailure(volumeId);
      throw error;
    });
  try {
    const { version, pageCount, hasText, ...index } = await openFile(name);
    return {
      version,
      pageCount,
      hasText,
      labels: await index.readLabels(),
      contents: reporting(index.contents),
      blocksOf: reporting(index.blocksOf),
      anchors: reporting(index.anchors),
    };
  } catch {
    reportFailure(volumeId);
    return null;
  }
}

function openForSearch(volumeId) {
  const entry = useShelf.getState()[volumeId];
  if (entry?.indexPath) return openFile(entry.indexPath);
  return entry && !entry.volume.index ? 'noText' : 'notLoaded';
}

/** Searches downloaded volumes: `searchVolumes` has the options. */
export const searchShelf = (options) =>
  searchVolumes({
    ...options,
    openIndex: openForSearch,
    onDamaged: reportFailure,
    atOnce: VOLUMES_AT_ONCE,
  });

/** The number anchor of the hadith or entry that a block is, which may have begun pages before. */
async function numberOfBlock(index, page, at) {
  const block = (await index.blocksOf(page)).at(at);
  if (block?.continues && page > 1) return numberOfBlock(index, page - 1, -1);
  return numberAnchorOf(block);
}

/** Resolves to a hit's `{ label, number, block, offset, parts }`, or to null if it cannot be read. */
export async function readPassage({ volumeId, page, kind }, query) {
  const index = await openVolumeIndex(volumeId);
  const pages = index && Promise.all([page - 1, page, page + 1].map(index.blocksOf));
  const [before, blocks, after] = (await pages?.catch(() => null)) ?? [];
  if (!blocks) return null;
  const passage = await paced(() => passageOf(blocks, query, { kind, before, after }));
  const number = await numberOfBlock(index, page, passage.block).catch(() => undefined);
  return { ...passage, label: labelAt(index.labels, page), number };
}
