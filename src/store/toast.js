import { create } from 'zustand';
import { say } from './settings';

const PASSING = 'passing';

/**
 * `toasts` are `{ topic, message, action? }`, lowest first, one for each topic. `height` is the room
 * that they take. `isLowered` puts them at the foot of the screen.
 */
export const useToast = create(() => ({ toasts: [], height: 0, isLowered: false }));

const without = (...topics) =>
  useToast.getState().toasts.filter(({ topic }) => !topics.includes(topic));

/** Shows a message in place of the last one. `action` is an optional `{ label, onPress }`. */
export const showToast = (message, action) =>
  useToast.setState({ toasts: [...without(PASSING), { topic: PASSING, message, action }] });

/** Offers to `undo` each of `items`. It lasts its time, unless its `topic` is offered anew. */
export function offerUndo(topic, items, message, undo) {
  const action = { label: say('common.undo'), onPress: () => items.forEach(undo) };
  const offers = items.length > 0 ? [{ topic, message, action, items }] : [];
  useToast.setState({ toasts: [...without(topic, PASSING), ...offers] });
}

/** What the Undo of `topic` still offers, for a further one to take along. */
export const undoableItems = (topic) =>
  useToast.getState().toasts.find((toast) => toast.topic === topic)?.items ?? [];

/** Ends the toast of a `topic`, or all of them. */
export const hideToast = (topic) => useToast.setState({ toasts: topic ? without(topic) : [] });

export const setToastHeight = (height) => useToast.setState({ height });

/** Keeps toasts at the foot of the screen, until the function that it returns is called. */
export function lowerToasts() {
  useToast.setState({ isLowered: true });
  return () => useToast.setState({ isLowered: false });
}
