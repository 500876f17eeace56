import { create } from 'zustand';
import { eraseRows, readRows, watchRowChanges, writeRow } from '../../services/storage';
import { decodeRecord, encodeRecord } from '../../utils/storage/record';

const ASIDE_PREFIX = 'aside/';

/** `phase` is 'loading', 'ready' or 'failed'. */
export const useStorageStatus = create(() => ({
  phase: 'loading',
  saveFailed: false,
  hasSetAside: false,
}));

/** What the device holds, as text by key. A row that it could not read is null. */
let rows = new Map();
/** The newest unsaved change of each key, as a function that gives its text. */
const unsaved = new Map();
/** Keys whose row is unusable and has no copy yet. They must not be overwritten. */
const awaitingCopy = new Set();
const owners = [];
let saving = null;

const isReady = () => useStorageStatus.getState().phase === 'ready';

/**
 * Hands the rows whose key `owns` accepts to a store: all of them to `onLoad`, and those that
 * another tab changes to `onChange`. A store that is imported after launch is served at once.
 */
export function registerOwner(owner) {
  owners.push(owner);
  if (isReady()) loadOwner(owner);
}

function loadOwner(owner) {
  const entries = [...rows.keys()].filter(owner.owns).map((key) => [key, readRecord(key, owner)]);
  owner.onLoad(entries.filter(([, data]) => data !== undefined));
}

function readRecord(key, { schema, defaults }) {
  const text = rows.get(key);
  if (text === undefined) return undefined;
  const data = decodeRecord(schema, text, defaults);
  if (data === undefined && !hasCopy(key)) {
    awaitingCopy.add(key);
    // A failure shows, and the copy is tried again, when something is next saved under this key.
    setAside(key).catch(() => {});
    queueMicrotask(() => useStorageStatus.setState({ hasSetAside: true }));
  }
  return data;
}

function hasCopy(key) {
  const prefix = `${ASIDE_PREFIX}${key}/`;
  return [...rows].some(([other, text]) => other.startsWith(prefix) && text === rows.get(key));
}

/** The original stays until the user changes that record, so a newer release still finds it. */
async function setAside(key) {
  const text = rows.get(key);
  if (text === null) throw new Error(`The record ${key} cannot be read, so it cannot be copied`);
  await putRow(`${ASIDE_PREFIX}${key}/${Date.now()}`, text);
  awaitingCopy.delete(key);
}

async function putRow(key, text) {
  await writeRow(key, text);
  rememberRow(key, text);
}

function rememberRow(key, text) {
  if (text === undefined) rows.delete(key);
  else rows.set(key, text);
}

/** Saves `data` under `key`, or removes the record when it is undefined. */
export function saveRecord(key, schema, data) {
  if (!isReady()) return;
  unsaved.set(key, () => (data === undefined ? undefined : encodeRecord(schema, data)));
  flushRecords();
}

/** Writes every unsaved change, earlier failures included. Resolves to whether all are saved. */
export function flushRecords() {
  saving ??= writeUnsaved();
  return saving;
}

async function writeUnsaved() {
  const failed = new Set();
  const due = () => [...unsaved].filter(([, toText]) => !failed.has(toText));
  async function write([key, toText]) {
    try {
      if (awaitingCopy.has(key)) await setAside(key);
      await putRow(key, toText());
      if (unsaved.get(key) === toText) unsaved.delete(key);
    } catch {
      failed.add(toText);
    }
  }
  // Changes made in one tick are written once, and all set out together in case the app closes.
  await Promise.resolve();
  while (due().length > 0) await Promise.all(due().map(write));
  saving = null;
  useStorageStatus.setState({ saveFailed: unsaved.size > 0 });
  return unsaved.size === 0;
}

export async function loadStores() {
  useStorageStatus.setState({ phase: 'loading', saveFailed: false, hasSetAside: false });
  try {
    await saving;
    rows = await readRows();
  } catch {
    useStorageStatus.setState({ phase: 'failed' });
    return;
  }
  resetOwners();
  useStorageStatus.setState({ phase: 'ready' });
}

function resetOwners() {
  unsaved.clear();
  awaitingCopy.clear();
  owners.forEach(loadOwner);
}

/** Removes every record, those set aside too, and returns each store to its defaults. */
export async function eraseRecords() {
  unsaved.clear();
  await saving;
  await eraseRows();
  rows = new Map();
  resetOwners();
}

function takeChange(key, text) {
  if (!isReady() || text === rows.get(key)) return;
  rememberRow(key, text);
  const owner = owners.find(({ owns }) => owns(key));
  if (owner && !unsaved.has(key)) owner.onChange(key, readRecord(key, owner));
}

/** Loads the stores, and keeps them in step with other tabs. Returns a function that stops it. */
export function startStores() {
  const stop = watchRowChanges(takeChange);
  loadStores();
  return stop;
}
