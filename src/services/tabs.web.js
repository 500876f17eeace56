export function seekLead(onLead) {
  const lead = new AbortController();
  const hold = () =>
    new Promise((release) => {
      if (lead.signal.aborted) return release();
      lead.signal.addEventListener('abort', release);
      return onLead();
    });
  // An insecure origin has no locks, and no files to download into either.
  navigator.locks?.request('downloads', hold);
  return () => lead.abort();
}

export function openChannel(name, onMessage) {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => onMessage(data);
  return { tell: (message) => channel.postMessage(message), close: () => channel.close() };
}
