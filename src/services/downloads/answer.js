import { DownloadError } from '../../utils/downloads/errors.js';

const MAX_RETRY_AFTER_MS = 15 * 60_000;

/** `Retry-After` is a number of seconds or a date. */
function retryAfterMs(headers) {
  const value = headers.get('retry-after')?.trim() ?? '';
  const serverNow = Date.parse(headers.get('date')) || Date.now();
  const wait = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - serverNow;
  return wait > 0 ? Math.min(wait, MAX_RETRY_AFTER_MS) : 0;
}

function refusalOf({ status, headers }) {
  if (status === 404 || status === 410) return new DownloadError('missing');
  if (status === 511) return new DownloadError('loginPage');
  if (status === 429 || status === 503) {
    return new DownloadError('busy', { retryAfterMs: retryAfterMs(headers) });
  }
  return new DownloadError(status >= 500 || status === 408 ? 'server' : 'refused');
}

const isWebPage = ({ headers }, file) =>
  /html/i.test(headers.get('content-type')) &&
  Number(headers.get('content-length')) !== file.sizeBytes;

/**
 * Where in `file` the body of `response` starts: NaN if it does not say, or has none of the file.
 * Throws if the answer is a refusal.
 */
export function bodyStart(response, file) {
  if (response.status === 416) return NaN;
  if (response.status === 206) {
    return Number(/^bytes[ =](\d+)-/i.exec(response.headers.get('content-range'))?.[1]);
  }
  if (response.status !== 200) throw refusalOf(response);
  if (isWebPage(response, file)) throw new DownloadError('loginPage');
  return 0;
}

/** Tells one version of a file on the server from the next, or is null. */
export const versionOf = ({ headers }) => headers.get('etag') ?? headers.get('last-modified');
