// A hidden tab carries on; only a frozen one stops.
export function watchSuspension(onChange) {
  const listening = new AbortController();
  document.addEventListener('freeze', () => onChange(true), { signal: listening.signal });
  document.addEventListener('resume', () => onChange(false), { signal: listening.signal });
  return () => listening.abort();
}
