import { hash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const sha256Of = (bytes) => hash('sha256', bytes);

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
