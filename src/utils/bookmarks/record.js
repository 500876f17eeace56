import * as v from 'valibot';
import { sumOf } from '../numbers.js';
import { followingFields, passageSchema } from './following.js';

export const MAX_NOTE_LENGTH = 200;
/** A removal is remembered only so that another tab cannot bring the bookmark back. */
const REMOVALS_KEPT = 100;

export const noteLength = (note) => [...note].length;

// Only types are checked here, as this runs over every bookmark at each load and save.
const marksOf = (placeFields) => ({
  marks: v.array(
    v.object({
      ...placeFields,
      id: v.number(),
      note: v.string(),
      createdAt: v.number(),
      updatedAt: v.number(),
    }),
  ),
  removed: v.array(v.object({ id: v.number(), updatedAt: v.number() })),
});

/** A volume's record keeps its catalog entry, since its bookmarks outlive the file and the catalog. */
const sourceFields = {
  book: v.looseObject({ id: v.string(), title: v.string() }),
  volume: v.looseObject({ id: v.string(), number: v.number() }),
};

export const recordSchema = v.union([
  v.object({
    ...sourceFields,
    /** Where the printed numbers were last taken from: an index, or a numbering by hand. */
    labelledBy: v.optional(v.object({ index: v.string(), lead: v.optional(v.number()) })),
    ...marksOf({
      page: v.number(),
      label: v.nullable(v.string()),
      sha256: v.string(),
      passage: v.optional(passageSchema),
      ...followingFields,
    }),
  }),
  v.strictObject(marksOf({ surah: v.number(), ayah: v.number(), surahName: v.string() })),
]);

export const EMPTY_RECORD = { marks: [], removed: [] };

/** Android gives the app 6 MB of records in all, and 2 MB for one. */
export const ROOM_MEGABYTES = { all: 4, oneVolume: 1.5 };

const bytesOf = (record) => new TextEncoder().encode(JSON.stringify(record)).length;

/** How many bytes can be added to all `records` together, and to `each` by its id. */
export function roomIn(records) {
  const sizes = Object.entries(records).map(([id, record]) => [id, bytesOf(record)]);
  return {
    all: ROOM_MEGABYTES.all * 1e6 - sumOf(sizes, ([, size]) => size),
    each: new Map(sizes.map(([id, size]) => [id, ROOM_MEGABYTES.oneVolume * 1e6 - size])),
  };
}

/** Ids are random, as two tabs cannot share a counter. */
export const newMark = (fields) => ({ id: Math.floor(Math.random() * 2 ** 48), ...fields });

/** The record with the marks in `saved` added or replaced, and those in `removed` taken out. */
export function changeRecord(record, { saved = [], removed = [] }, now) {
  // A change must outrank what it replaces, even if the clock has been set back.
  const updatedAt = [...record.marks, ...record.removed].reduce(
    (latest, entry) => Math.max(latest, entry.updatedAt + 1),
    now,
  );
  const changed = new Set([...saved, ...removed].map(({ id }) => id));
  const unchanged = (entries) => entries.filter(({ id }) => !changed.has(id));
  return {
    ...record,
    marks: [...unchanged(record.marks), ...saved.map((mark) => ({ ...mark, updatedAt }))],
    removed: [...unchanged(record.removed), ...removed.map(({ id }) => ({ id, updatedAt }))].slice(
      -REMOVALS_KEPT,
    ),
  };
}

function outranks(entry, other) {
  if (!other) return true;
  if (entry.updatedAt !== other.updatedAt) return entry.updatedAt > other.updatedAt;
  // Both tabs must settle a tie alike. A removal has no note, and loses.
  return entry.note !== undefined && (other.note === undefined || entry.note > other.note);
}

/**
 * `theirs`, which another tab wrote, with any change in `ours` that the tab had not yet seen. It is
 * `theirs` itself when no bookmark would differ.
 */
export function reconcile(ours, theirs) {
  const latest = new Map([...theirs.marks, ...theirs.removed].map((entry) => [entry.id, entry]));
  const missed = [
    ...ours.marks.filter((mark) => outranks(mark, latest.get(mark.id))),
    ...ours.removed.filter((gone) => latest.has(gone.id) && outranks(gone, latest.get(gone.id))),
  ];
  if (missed.length === 0) return theirs;
  missed.forEach((entry) => latest.set(entry.id, entry));
  const entries = [...latest.values()];
  return {
    ...theirs,
    marks: entries.filter((entry) => entry.note !== undefined),
    removed: entries.filter((entry) => entry.note === undefined),
  };
}
