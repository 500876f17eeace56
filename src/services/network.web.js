// netinfo's web build misses the online and offline events wherever `navigator.connection` exists.
export function watchNetwork(onChange) {
  const listening = new AbortController();
  const report = () =>
    onChange({ online: navigator.onLine, metered: navigator.connection?.type === 'cellular' });
  window.addEventListener('online', report, { signal: listening.signal });
  window.addEventListener('offline', report, { signal: listening.signal });
  navigator.connection?.addEventListener('change', report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
