import * as v from 'valibot';
import {
  eraseRecords,
  flushRecords,
  loadStores,
  useStorageStatus,
} from '../../../src/store/persistence/records';
import {
  createPersistedCollection,
  createPersistedStore,
} from '../../../src/store/persistence/stores';
import { storageDevice } from '../standins/asyncStorage';

const useCounter = createPersistedStore({
  key: 'counter',
  schema: v.object({ count: v.number() }),
  defaults: { count: 0 },
});
const useNotes = createPersistedCollection({ name: 'notes', schema: v.string() });

const record = (data, version = 1) => JSON.stringify({ version, data });
const status = () => useStorageStatus.getState();
const copiesOf = (key) =>
  [...storageDevice.rows]
    .filter(([name]) => name.startsWith(`aside/${key}/`))
    .map(([, text]) => text);

async function launch() {
  await loadStores();
  await flushRecords();
}

test('nothing is written before the stores have loaded, or by loading', async () => {
  storageDevice.rows.set('counter', record({ count: 7 }));
  const loading = loadStores();
  useCounter.setState({ count: 1 });
  await loading;
  await flushRecords();
  expect(useCounter.getState().count).toBe(7);
  expect(storageDevice.writes).toEqual([]);
});

test('storage that cannot be opened is left alone', async () => {
  storageDevice.broken = true;
  await loadStores();
  storageDevice.broken = false;
  useCounter.setState({ count: 1 });
  await flushRecords();
  expect(status().phase).toBe('failed');
  expect(storageDevice.writes).toEqual([]);
});

test('the newest of many quick changes is the one that lasts', async () => {
  await launch();
  for (let count = 1; count <= 50; count++) {
    useCounter.setState({ count });
    if (count % 3 === 0) await Promise.resolve();
  }
  await launch();
  expect(useCounter.getState().count).toBe(50);
});

test('a collection writes only the entry that changed, whatever its id', async () => {
  await launch();
  useNotes.put('a', 'first');
  await flushRecords();
  expect(useNotes.getState().constructor).toBeUndefined();
  useNotes.put('__proto__', 'second');
  await launch();
  expect(storageDevice.writes.map(([key]) => key)).toEqual(['notes/a', 'notes/__proto__']);
  expect(Object.values(useNotes.getState())).toEqual(['first', 'second']);
});

test.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', record(5)],
  ['from a newer release', record('text', 2)],
])('a record %s is set aside once, and takes no other with it', async (_, text) => {
  storageDevice.rows.set('notes/bad', text).set('notes/good', record('kept'));
  await launch();
  expect({ ...useNotes.getState() }).toEqual({ good: 'kept' });
  expect(status().hasSetAside).toBe(true);

  await launch();
  expect(status().hasSetAside).toBe(false);
  expect(storageDevice.rows.get('notes/bad')).toBe(text);

  useNotes.put('bad', 'new');
  await flushRecords();
  expect(copiesOf('notes/bad')).toEqual([text]);
});

test('a damaged record is not overwritten until its copy is safe', async () => {
  storageDevice.rows.set('counter', 'damaged');
  storageDevice.full = true;
  await launch();
  storageDevice.full = false;
  useCounter.setState({ count: 1 });
  await flushRecords();
  expect(storageDevice.writes.map(([, text]) => text)).toEqual(['damaged', record({ count: 1 })]);
});

test('a row that Android cannot read hides no other, and is not overwritten', async () => {
  const huge = record('x'.repeat(2_200_000));
  storageDevice.rows.set('notes/huge', huge).set('counter', record({ count: 3 }));
  await launch();
  useNotes.put('huge', 'new');
  expect(await flushRecords()).toBe(false);
  expect(useCounter.getState().count).toBe(3);
  expect(storageDevice.rows.get('notes/huge')).toBe(huge);
});

test('a record too large to read back is refused, and the last good one stays', async () => {
  await launch();
  useNotes.put('a', 'small');
  await flushRecords();
  useNotes.put('a', 'ع'.repeat(1_100_000));
  useNotes.put('b', 'other');
  expect(await flushRecords()).toBe(false);
  await launch();
  expect({ ...useNotes.getState() }).toEqual({ a: 'small', b: 'other' });
});

test('a failed write is reported, and is saved by a retry', async () => {
  await launch();
  storageDevice.full = true;
  useCounter.setState({ count: 4 });
  await flushRecords();
  expect(status().saveFailed).toBe(true);
  storageDevice.full = false;
  await flushRecords();
  expect(status().saveFailed).toBe(false);
  expect(storageDevice.rows.get('counter')).toBe(record({ count: 4 }));
});

test('erasing leaves no row, and the stores at their defaults', async () => {
  storageDevice.rows.set('notes/bad', '{').set('counter', record({ count: 3 }));
  await launch();
  useNotes.put('a', 'unsaved');
  await eraseRecords();
  expect(storageDevice.rows.size).toBe(0);
  expect([useCounter.getState(), { ...useNotes.getState() }]).toEqual([{ count: 0 }, {}]);
});
