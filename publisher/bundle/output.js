import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_DIR } from '../../scripts/paths.js';

/** Writes text or bytes under generated/. An unchanged file is left alone, so caches stay warm. */
export async function writeGenerated(name, content) {
  const file = path.join(GENERATED_DIR, name);
  const existing = await readFile(file).catch(() => null);
  if (existing?.equals(Buffer.from(content))) return;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}
