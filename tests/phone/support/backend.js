import { listen } from '../../../server/listen';

const closers = [];

/** Makes `handler` the app's backend until the test ends. */
export async function serveBackend(handler) {
  const server = await listen(handler);
  closers.push(server.close);
  process.env.EXPO_PUBLIC_BACKEND_URL = server.url;
  // Real answers arrive when they will, so `act` cannot wrap the changes that they bring.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return server;
}

export async function closeServers() {
  delete process.env.EXPO_PUBLIC_BACKEND_URL;
  for (const close of closers.splice(0)) await close();
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
}
