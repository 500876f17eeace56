import { bodyStart, versionOf } from './answer.js';
import { openAppender } from './appender.js';
import { DownloadError } from '../../utils/downloads/errors.js';
import { partialPath } from '../../utils/downloads/paths.js';
import { createChunkSource, withResponse } from './request.js';

/** A phone's fetch has no back-pressure, so the size of a range is what bounds memory. */
const RANGE_BYTES = 4 * 1024 * 1024;
/**
 * A fast line outruns a browser's page, which at a cut loses all that it has not read. After one
 * cut such a line gets short ranges. A slow line loses nothing, and the round trips would cost it.
 */
const SHORT_RANGE_BYTES = 256 * 1024;
const FAST_BYTES_PER_MS = 2500;
const TRIAL_MS = 1000;
const STALL_MS = 20_000;

function rangeHeaders(offset, rangeBytes, { sizeBytes }) {
  // A small file asked for whole can come compressed, which matters for an index.
  if (offset === 0 && sizeBytes <= RANGE_BYTES) return {};
  const last = Math.min(offset + rangeBytes, sizeBytes) - 1;
  return { Range: `bytes=${offset}-${last}`, 'Accept-Encoding': 'identity' };
}

/** Appends the rest of `file`. Resolves to whether the bytes may come from two versions of it. */
async function receiveRest(file, stored, appender, { onBytes, ...request }) {
  const chunksOf = createChunkSource();
  let offset = stored;
  let version = null;
  let mixed = false;
  let rangesWork = true;
  const startedAt = Date.now();
  const isFast = () => offset - stored >= FAST_BYTES_PER_MS * (Date.now() - startedAt - TRIAL_MS);

  async function readBody(response, nextChunk) {
    let position = bodyStart(response, file);
    if (!(position <= offset)) return;
    mixed ||= offset > 0 && (version === null || version !== versionOf(response));
    version = versionOf(response);
    while (offset < file.sizeBytes) {
      const chunk = await nextChunk();
      if (!chunk) return;
      // Skips what is already stored, and whatever runs past the catalog's size.
      const fresh = chunk.subarray(offset - position, file.sizeBytes - position);
      position += chunk.length;
      if (fresh.length === 0) continue;
      offset += fresh.length;
      await appender.append(fresh);
      onBytes(offset);
    }
  }

  while (offset < file.sizeBytes) {
    const before = offset;
    const rangeBytes = stored > 0 && isFast() ? SHORT_RANGE_BYTES : RANGE_BYTES;
    const headers = rangesWork ? rangeHeaders(offset, rangeBytes, file) : {};
    await withResponse({ ...request, headers, chunksOf }, readBody);
    if (offset > before) continue;
    if (!headers.Range) throw new DownloadError('incomplete');
    rangesWork = false;
  }
  return mixed;
}

/**
 * Makes one attempt to complete and verify the partial file of `file`, a catalog's
 * `{ remoteKey, sizeBytes, sha256 }`. Only a file that proves wrong is discarded.
 */
export async function transfer(file, { files, onVerify, stallMs = STALL_MS, ...request }) {
  const path = partialPath(file);
  const stored = (await files.sizeOf(path)) ?? 0;
  request.onBytes(Math.min(stored, file.sizeBytes));
  let resumed = stored > 0;
  if (stored < file.sizeBytes) {
    const appender = await openAppender(files, path);
    try {
      resumed = await receiveRest(file, stored, appender, { ...request, stallMs });
    } finally {
      await appender.close();
    }
  }
  onVerify();
  if ((await files.sha256Of(path)) === file.sha256) return;
  await files.remove(path);
  throw new DownloadError('checksum', { resumed });
}
