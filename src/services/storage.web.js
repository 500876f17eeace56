// IndexedDB, since a browser writes localStorage to disk up to a minute late, and a kill loses it.
import { openDB } from 'idb';

const CHANNEL = 'rows';
/** How many times localStorage has been moved. Both places hold the count. */
const MOVES = 'moves';
const ON_DISK = { durability: 'strict' };

let connection;
let channel;

function database() {
  const forget = () => (connection = undefined);
  connection ??= openDB('records', 1, {
    upgrade: (created) => ['rows', MOVES].forEach((name) => created.createObjectStore(name)),
    terminated: forget,
  }).catch((error) => {
    forget();
    throw error;
  });
  return connection;
}

/** A channel does not hear its own messages, so one serves both to tell and to listen. */
const otherTabs = () => (channel ??= new BroadcastChannel(CHANNEL));

/**
 * Takes over the rows that releases up to 0.2.1 keep in localStorage. A kill can undo the clearing
 * that follows, and bring back rows that have since changed. It takes localStorage's count back
 * with them, which tells them from rows that an old tab has written since.
 */
async function moveOldRows() {
  const oldKeys = () => Object.keys(localStorage).filter((key) => key !== MOVES);
  if (oldKeys().length === 0) return;
  const move = (await database()).transaction(['rows', MOVES], 'readwrite', ON_DISK);
  const [rows, counts] = [move.objectStore('rows'), move.objectStore(MOVES)];
  const moves = (await counts.get(MOVES)) ?? 0;
  const seen = Number(localStorage.getItem(MOVES));
  const keys = seen < moves ? [] : oldKeys();
  const count = Math.max(moves, seen + 1);
  await Promise.all([
    ...keys.map((key) => rows.put(localStorage.getItem(key), key)),
    counts.put(count, MOVES),
    move.done,
  ]);
  localStorage.clear();
  localStorage.setItem(MOVES, count);
}

export async function readRows() {
  await moveOldRows();
  const { store } = (await database()).transaction('rows');
  const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return new Map(keys.map((key, at) => [key, texts[at]]));
}

export async function writeRow(key, text) {
  const write = (await database()).transaction('rows', 'readwrite');
  const request = text === undefined ? write.store.delete(key) : write.store.put(text, key);
  // Left to commit by itself, it would be abandoned if the tab closed now.
  write.commit();
  await Promise.all([request, write.done]);
  otherTabs().postMessage([key]);
}

export async function eraseRows() {
  await moveOldRows();
  const { store, done } = (await database()).transaction('rows', 'readwrite', ON_DISK);
  const [keys] = await Promise.all([store.getAllKeys(), store.clear(), done]);
  otherTabs().postMessage(keys);
}

/** Reports each row that another tab writes, or removes (with an undefined text), until stopped. */
export function watchRowChanges(onChange) {
  // The row is read afresh, as this tab may have written it since the message was sent.
  const report = async (key) => onChange(key, await (await database()).get('rows', key));
  const listener = ({ data: keys }) => keys.forEach(report);
  otherTabs().addEventListener('message', listener);
  return () => otherTabs().removeEventListener('message', listener);
}
