import { hash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const sha256Of = (bytes) => hash('sha256', bytes);

export const isHalfWritten = (name) => /^\.[0-9a-f-]{36}\.partial$/.test(name);

/** Whoever reads `file` sees the old content or the new, never a part. */
export async function writeAtomically(file, content) {
  // The backend serves no file whose name starts with a dot.
  const partial = path.join(path.dirname(file), `.${randomUUID()}.partial`);
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await writeFile(partial, content, { flush: true });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

const CAUSES = {
  ENOENT: 'it does not exist, or is a link that leads nowhere',
  ELOOP: 'it is a link that leads back to itself',
  ENOTDIR: 'it is not a folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
  ENOSPC: 'the disk is full',
};

/** What went wrong with a file, in words. */
export const causeOf = (error) => CAUSES[error.code] ?? error.message;
