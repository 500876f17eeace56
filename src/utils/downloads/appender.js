const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;

/**
 * Appends to a file without making its caller wait for the disk. A stream that breaks discards
 * what has not been read from it, and those bytes would be paid for twice.
 */
export async function openAppender(files, path) {
  const file = await files.openForAppend(path);
  let writing = Promise.resolve();
  let backlog = 0;
  let failed = false;
  return {
    async append(bytes) {
      const { length } = bytes;
      backlog += length;
      writing = writing.then(async () => {
        await file.write(bytes);
        backlog -= length;
      });
      writing.catch(() => (failed = true));
      if (failed || backlog > MAX_BACKLOG_BYTES) await writing;
    },
    close: () => writing.finally(file.close),
  };
}
