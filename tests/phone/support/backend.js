import { listen } from '../../../server/listen';

const closers = [];

/** Makes `handler` the app's backend until the test ends. */
export async function serveBackend(handler) {
  const server = await listen(handler);
  closers.push(server.close);
  process.env.EXPO_PUBLIC_BACKEND_URL = server.url;
  return server;
}

export async function closeServers() {
  delete process.env.EXPO_PUBLIC_BACKEND_URL;
  for (const close of closers.splice(0)) await close();
}
