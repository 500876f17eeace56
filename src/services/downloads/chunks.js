const BUFFER_BYTES = 512 * 1024;

/**
 * Gives a function from a body to its `nextChunk`. A browser's body is read into one buffer, since
 * fresh chunks pile up by 70 MB before they are collected, so a chunk lasts until the next is read.
 */
export function createChunkSource() {
  let buffer;
  return (body) => {
    let reader;
    try {
      reader = body.getReader({ mode: 'byob' });
    } catch {
      // A phone's body is not a byte stream.
      reader = body.getReader();
      return async () => (await reader.read()).value;
    }
    return async () => {
      const { value, done } = await reader.read(new Uint8Array(buffer ?? BUFFER_BYTES));
      buffer = value.buffer;
      return done ? undefined : value;
    };
  };
}
