/** Reports each row that another tab writes, or removes (with an undefined text). */
export function watchRowChanges(onChange) {
  window.addEventListener('storage', ({ key, storageArea }) => {
    if (key === null || storageArea !== localStorage) return;
    // The event's own value can be older than what this tab has written since.
    onChange(key, localStorage.getItem(key) ?? undefined);
  });
}
