import { create } from 'zustand';
import { registerOwner, saveRecord } from './records';

/** A zustand store of plain data that is kept as one record. */
export function createPersistedStore({ key, schema, defaults }) {
  const store = create(() => defaults);
  const { setState } = store;
  const restore = (state) => setState(state, true);
  store.setState = (...change) => {
    const before = store.getState();
    setState(...change);
    if (store.getState() !== before) saveRecord(key, schema, store.getState());
  };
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
 * removes the entry. `defaults` supplies the fields that an older entry lacks. When another tab
 * writes an entry, `merge(ours, theirs)` can restore a change that the tab had not yet seen.
 */
export function createPersistedCollection({ name, schema, defaults, merge }) {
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

  function takeEntry(id, theirs) {
    const ours = store.getState()[id];
    const merged = merge && ours && theirs ? merge(ours, theirs) : theirs;
    if (merged === theirs) setEntry(id, theirs);
    else store.put(id, merged);
  }

  registerOwner({
    schema,
    defaults,
    owns: (key) => key.startsWith(prefix),
    onLoad: (entries) =>
      store.setState(
        byId(Object.fromEntries(entries.map(([key, data]) => [idOf(key), data]))),
        true,
      ),
    onChange: (key, data) => takeEntry(idOf(key), data),
  });
  return store;
}
