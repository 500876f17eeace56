import { create } from 'zustand';
import { registerOwner, saveRecord } from './records';

/** Calls `save` on each change of the store, except those made through the function it returns. */
function saveChanges(store, save) {
  let restored;
  store.subscribe((state, previous) => {
    if (state !== restored) save(state, previous);
  });
  return (state) => {
    restored = state;
    store.setState(state, true);
  };
}

/** A zustand store of plain data that is kept as one record. */
export function createPersistedStore({ key, schema, defaults }) {
  const store = create(() => defaults);
  const restore = saveChanges(store, (state) => saveRecord(key, schema, state));
  registerOwner({
    schema,
    defaults,
    owns: (other) => other === key,
    onLoad: (entries) => restore(entries[0]?.[1] ?? defaults),
    onChange: (_, data) => restore(data ?? defaults),
  });
  return store;
}

/**
 * A zustand store of `{ [id]: data }` that keeps one record for each id, so that a write costs
 * one entry and damage costs one entry. Change it with `store.put(id, data)`, where undefined
 * removes the entry. `defaults` supplies the fields that an older entry lacks.
 */
export function createPersistedCollection({ name, schema, defaults }) {
  const prefix = `${name}/`;
  const idOf = (key) => key.slice(prefix.length);
  // Ids come from catalogs and imported files, so `constructor` must be an id like any other.
  const byId = (entries) => Object.assign(Object.create(null), entries);
  const store = create(() => byId());

  function setEntry(id, data) {
    const entries = byId(store.getState());
    if (data === undefined) delete entries[id];
    else entries[id] = data;
    store.setState(entries, true);
  }

  store.put = (id, data) => {
    saveRecord(prefix + id, schema, data);
    setEntry(id, data);
  };
  registerOwner({
    schema,
    defaults,
    owns: (key) => key.startsWith(prefix),
    onLoad: (entries) =>
      store.setState(
        byId(Object.fromEntries(entries.map(([key, data]) => [idOf(key), data]))),
        true,
      ),
    onChange: (key, data) => setEntry(idOf(key), data),
  });
  return store;
}
