// Keeps bookmarks and reading positions true to the shelf: in the right place after an update, and
// under the right title and printed number.
import { paced } from '../services/pace';
import { createTurns } from '../services/waiting';
import {
  followPlaces,
  indexNameOf,
  isSettledIn,
  isToSeekIn,
  withWording,
} from '../utils/bookmarks/following';
import { roomIn } from '../utils/bookmarks/record';
import { updateOf, withoutVolumes } from '../utils/downloads/records';
import { countedLabels, labelAt } from '../utils/reader/place';
import { changeBookmarks, marksIn, useBookmarks } from './bookmarks';
import { findVolume } from './books';
import { useCatalog } from './catalog';
import { downloader, isLeading, useQueueConditions } from './downloads';
import { numberingOf, useNumbering } from './numbering';
import { flushRecords } from './persistence/records';
import { usePositions } from './positions';
import { useShelf } from './shelf';
import { openVolumeIndex } from './volumeIndex';

const WORDING_BYTES = 400;

const positionOf = (volumeId) => usePositions.getState()[volumeId];
const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** Maps those of `places` that lie in the stored `volume` to copies with their wording. */
async function takeWordings(volume, places) {
  const worded = new Map();
  const here = places.filter((place) => isSettledIn(volume, place));
  const index = here.length > 0 && (await openVolumeIndex(volume.id));
  for (const place of index?.hasText ? here : []) {
    // A damaged page must not hold up the update that replaces it.
    worded.set(place, await withWording(place, index, paced).catch(() => place));
  }
  return worded;
}

/** A volume's newest bookmarks, as many as `room` has wordings for. The rest have printed pages. */
function marksWithRoom(volumeId, room) {
  const count = Math.max(0, Math.min(room.all, room.each.get(volumeId) ?? 0) / WORDING_BYTES);
  return [...marksIn(volumeId)].sort((a, b) => b.createdAt - a.createdAt).slice(0, count);
}

/** The bookmarks' records, able to find their words on a device that has other files. */
export async function bookmarksWithWordings() {
  const records = { ...useBookmarks.getState() };
  const room = roomIn(records);
  for (const { volume } of Object.values(useShelf.getState())) {
    const record = records[volume.id];
    if (!record) continue;
    const worded = await takeWordings(volume, marksWithRoom(volume.id, room));
    room.all -= worded.size * WORDING_BYTES;
    records[volume.id] = { ...record, marks: record.marks.map((mark) => worded.get(mark) ?? mark) };
  }
  return records;
}

/** Saves the wording of every place in a file that is about to go. */
async function keepWordings({ volume }) {
  const { id } = volume;
  await settlePlaces(id);
  let worded;
  let marks;
  let position;
  // The reader may turn a page, or edit a note, while the index is being read.
  do {
    [marks, position] = [marksIn(id), positionOf(id)];
    const kept = marks.length > 0 ? marksWithRoom(id, roomIn(useBookmarks.getState())) : [];
    worded = await takeWordings(volume, position ? [...kept, position] : kept);
  } while (worded.size > 0 && !(isSame(marks, marksIn(id)) && position === positionOf(id)));
  if (worded.size === 0) return;
  const saved = marks.flatMap((mark) => worded.get(mark) ?? []);
  if (saved.length > 0) changeBookmarks(id, { saved });
  if (worded.has(position)) usePositions.put(id, worded.get(position));
  if (!(await flushRecords())) throw new Error('The places in the old file could not be saved');
}

/** A bookmark leaves its old volume only once the new one has it, so a kill loses none. */
async function moveMarks(homeId, moves) {
  const current = new Map(marksIn(homeId).map((mark) => [mark.id, mark]));
  for (const volumeId of new Set(moves.map((move) => move.volumeId))) {
    const marks = moves
      .filter((move) => move.volumeId === volumeId && current.has(move.place.id))
      .map(({ place }) => ({ ...place, note: current.get(place.id).note }));
    const entry = useShelf.getState()[volumeId];
    if (marks.length === 0 || !entry) continue;
    changeBookmarks(volumeId, { saved: marks }, { book: entry.book, volume: entry.volume });
    if (volumeId !== homeId && (await flushRecords())) changeBookmarks(homeId, { removed: marks });
  }
}

/** A position takes the place of another volume's only if it was read later. */
function movePosition(home, { volumeId, place }) {
  if (volumeId === home.id) return usePositions.put(volumeId, place);
  if (!(positionOf(volumeId)?.updatedAt > place.updatedAt)) usePositions.put(volumeId, place);
  const isLater = findVolume(volumeId)?.volume.number > home.number;
  const page = isLater ? Math.max(1, home.pageCount) : 1;
  return usePositions.put(home.id, { sha256: home.sha256, page, label: null, updatedAt: 0 });
}

/** The places that have been tried by their printed page since launch, by the index tried. */
const triedByPage = new WeakMap();

async function followVolume(volumeId) {
  const entry = useShelf.getState()[volumeId];
  if (!entry) return;
  const { book, volume: home } = entry;
  const position = positionOf(volumeId);
  const strays = [...marksIn(volumeId), position].filter((at) => at && !isSettledIn(home, at));
  if (strays.length === 0) return;
  const { listings } = useCatalog.getState();
  const others = Object.values(useShelf.getState())
    .filter((other) => other.book.id === book.id && other !== entry && other.indexPath)
    .filter((other) => !updateOf(other, listings))
    .map(({ volume }) => volume);
  const places = strays.filter(
    (place) =>
      triedByPage.get(place) !== entry ||
      [home, ...others].some((volume) => isToSeekIn(volume, place, home)),
  );
  const source = { home, others, openIndex: openVolumeIndex, paced };
  // A damaged index is fetched again, and its arrival brings another try.
  const results = await followPlaces(places, source).catch(() => []);
  if (useShelf.getState()[volumeId]?.volume.sha256 !== home.sha256) return;
  places.forEach((place) => triedByPage.set(place, entry));

  const moves = results.filter(({ place }, at) => place !== places[at]);
  const moved = moves.find(({ place }) => place.id === undefined);
  if (moved && positionOf(volumeId) === position) movePosition(home, moved);
  await moveMarks(
    volumeId,
    moves.filter((move) => move !== moved),
  );
}

/** Gives a volume's bookmarks the printed numbers that its pages have now. */
async function relabel({ volume, indexPath }) {
  const before = useBookmarks.getState()[volume.id]?.labelledBy;
  const numbering = numberingOf(volume);
  const lead = numbering && numbering.page - numbering.printed;
  const labelledBy = { index: indexNameOf(volume), lead };
  if (marksIn(volume.id).length === 0 || isSame(before, labelledBy)) return;
  const index = indexPath && (await openVolumeIndex(volume.id));
  if (volume.index && !index) return;
  const published = index?.labels.some(Boolean) && index.labels;
  const labels = published || (numbering && countedLabels(numbering, volume.pageCount));
  // With no numbers here, those that came by import stay, unless a numbering has just been removed.
  const isKnown = labels || before?.lead !== undefined;
  const saved = marksIn(volume.id)
    .filter((mark) => isKnown && mark.sha256 === volume.sha256)
    .filter((mark) => mark.label !== labelAt(labels, mark.page))
    .map((mark) => ({ ...mark, label: labelAt(labels, mark.page) }));
  changeBookmarks(volume.id, { saved }, { labelledBy });
}

function retitle() {
  for (const [volumeId, record] of Object.entries(useBookmarks.getState())) {
    const listing = record.marks.length > 0 && findVolume(volumeId);
    if (!listing) continue;
    const source = { book: withoutVolumes(listing.book), volume: listing.volume };
    const isCurrent = isSame(source.book, record.book) && isSame(source.volume, record.volume);
    if (!isCurrent) useBookmarks.put(volumeId, { ...record, ...source });
  }
}

const inTurn = createTurns();
const afterOthers = inTurn(() => {});

/** Resolves once the places of a volume have been followed as far as the shelf allows. */
export const settlePlaces = inTurn(followVolume);

const bringUpToDate = inTurn(async (volumeId) => {
  if (!isLeading()) return;
  await followVolume(volumeId);
  if (useShelf.getState()[volumeId]) await relabel(useShelf.getState()[volumeId]);
});

/** Starts to keep the places true, in the leading tab. Returns a function that stops it. */
export function startFollowing() {
  let isDue = false;

  async function catchUp() {
    isDue = false;
    for (const volumeId of Object.keys(useShelf.getState())) {
      if (marksIn(volumeId).length === 0 && !positionOf(volumeId)) continue;
      await bringUpToDate(volumeId);
    }
    if (isLeading()) retitle();
  }

  function ask() {
    if (isDue || !isLeading()) return;
    isDue = true;
    afterOthers().then(catchUp);
  }

  const stops = [
    downloader.beforeRelease(keepWordings),
    ...[useShelf, useBookmarks, useNumbering, useQueueConditions].map((store) =>
      store.subscribe(ask),
    ),
    useCatalog.subscribe((now, before) => now.books !== before.books && ask()),
  ];
  return () => stops.forEach((stop) => stop());
}
