const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;

/**
 * Appends to a file without making its caller wait for the disk. A stream that breaks discards
 * what has not been read from it, and those bytes would be paid for twice. The adapter's `write`
 * keeps the order, and is done with its argument when it returns.
 */
export async function openAppender(files, path) {
  const file = await files.openForAppend(path);
  let written;
  let backlog = 0;
  let failure;

  async function catchUp() {
    await written;
    if (failure) throw failure;
  }

  return {
    async append(bytes) {
      if (failure) throw failure;
      const { length } = bytes;
      backlog += length;
      written = file.write(bytes).then(
        () => (backlog -= length),
        (error) => (failure ??= error),
      );
      if (backlog > MAX_BACKLOG_BYTES) await catchUp();
    },
    close: () => catchUp().finally(file.close),
  };
}
