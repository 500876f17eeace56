import * as v from 'valibot';
import { vibrateLightly, vibrateStrongly } from '../services/haptics';
import { counterSchema, STARTING_COUNTERS } from '../utils/tasbih/counter';
import { createPersistedStore } from './persistence/stores';
import { say } from './settings';
import { offerUndo, undoableItems } from './toast';

export const useTasbih = createPersistedStore({
  key: 'tasbih',
  schema: v.object({ counters: v.array(counterSchema), chosenId: v.number() }),
  defaults: { counters: STARTING_COUNTERS, chosenId: STARTING_COUNTERS[0].id },
});

const counterOf = (id) => useTasbih.getState().counters.find((counter) => counter.id === id);

export const useChosenCounter = () =>
  useTasbih(({ counters, chosenId }) => counters.find(({ id }) => id === chosenId) ?? counters[0]);

export const chooseCounter = (id) => useTasbih.setState({ chosenId: id });

export function updateCounter(id, changes) {
  useTasbih.setState(({ counters }) => ({
    counters: counters.map((counter) =>
      counter.id === id ? { ...counter, ...changes, updatedAt: Date.now() } : counter,
    ),
  }));
}

export function addCounter({ name, target }) {
  const { counters } = useTasbih.getState();
  // A deleted counter's id may still be held by an Undo, so ids follow the clock and never return.
  const id = Math.max(Date.now(), ...counters.map((counter) => counter.id + 1));
  const counter = { id, name, count: 0, target, vibrate: true, updatedAt: Date.now() };
  useTasbih.setState({ counters: [counter, ...counters], chosenId: id });
}

export function deleteCounter(id) {
  useTasbih.setState(({ counters }) => ({ counters: counters.filter((it) => it.id !== id) }));
}

/** Reads the count from the store, so that taps between two renders all count. */
export function countOne(id) {
  const { count, target, vibrate } = counterOf(id);
  updateCounter(id, { count: count + 1 });
  if (count + 1 === target) vibrateStrongly();
  else if (vibrate) vibrateLightly();
}

const giveBack = ({ id, count }) =>
  updateCounter(id, { count: count + (counterOf(id)?.count ?? 0) });

/** Undo gives back every count that was reset in a row, and keeps any taps made in between. */
export function resetCounter(id) {
  const resets = [...undoableItems('tasbih'), { id, count: counterOf(id).count }];
  const count = resets.reduce((sum, reset) => sum + reset.count, 0);
  updateCounter(id, { count: 0 });
  offerUndo('tasbih', resets, say('tasbih.wasReset', { count }), giveBack);
}
