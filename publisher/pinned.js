import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { CACHE_DIR, sourcesDir } from '../scripts/paths.js';
import { sha256Of, writeAtomically } from './files.js';

const SILENCE_LIMIT_MS = 6000;

export class SourceUnavailableError extends Error {}

/**
 * The bytes of a pinned source `{ file, url, bytes, sha256 }`: from SOURCES_DIR, the cache, or its
 * address. SOURCES_MIRROR replaces the address with `<mirror>/<file>`.
 */
export async function readPinned(source) {
  const local = path.join(sourcesDir(), source.file);
  if (existsSync(local)) return verified(source, await readFile(local));
  if (existsSync(`${local}.gz`)) return verified(source, await unzipped(`${local}.gz`));

  const cached = path.join(
    process.env.SOURCES_CACHE || path.join(CACHE_DIR, 'sources'),
    source.sha256,
  );
  const kept = existsSync(cached) && (await readFile(cached));
  if (kept && sha256Of(kept) === source.sha256) return kept;

  const bytes = verified(source, await download(source));
  await writeAtomically(cached, bytes);
  return bytes;
}

async function unzipped(file) {
  try {
    return gunzipSync(await readFile(file));
  } catch (error) {
    throw new SourceUnavailableError(`${file} cannot be read (${error.message})`);
  }
}

function verified(source, bytes) {
  if (sha256Of(bytes) === source.sha256) return bytes;
  throw new SourceUnavailableError(`${source.file} does not match its pinned checksum`);
}

async function download(source) {
  const mirror = process.env.SOURCES_MIRROR;
  const request = new AbortController();
  const silence = setTimeout(() => request.abort(new Error('no answer')), SILENCE_LIMIT_MS);
  try {
    const response = await fetch(mirror ? `${mirror}/${source.file}` : source.url, {
      signal: request.signal,
    });
    if (!response.ok) throw new Error(`status ${response.status}`);
    const chunks = [];
    let size = 0;
    for await (const chunk of response.body) {
      silence.refresh();
      size += chunk.length;
      if (size > source.bytes) throw new Error('larger than pinned');
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    const reason = error.cause?.code ?? error.message;
    throw new SourceUnavailableError(`${source.file} could not be downloaded (${reason})`);
  } finally {
    clearTimeout(silence);
  }
}
