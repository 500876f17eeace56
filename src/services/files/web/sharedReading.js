// A browser refuses to remove or replace a file that is open for reading, in this tab or another.

const CHANNEL = 'file-wanted';
const RETRY_MS = 50;
/** A reader lets go between two pages, and the slowest take seconds. */
const MAX_TRIES = 200;

/** Calls `letGo` whenever a tab needs to change a file. */
export function watchFileWanted(letGo) {
  new BroadcastChannel(CHANNEL).onmessage = letGo;
}

/** Makes a `change` to a file, once its readers have let go of it. */
export async function afterReaders(change) {
  for (let tries = 1; ; tries++) {
    try {
      return await change();
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError' || tries === MAX_TRIES) throw error;
    }
    const channel = new BroadcastChannel(CHANNEL);
    channel.postMessage(null);
    channel.close();
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}
