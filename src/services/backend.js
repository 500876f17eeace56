import { backendAddress } from './backendAddress';
import { fetch } from './fetch';

const TIMEOUT_MS = 15_000;

export const backendUrl = (path) => backendAddress().replace(/\/+$/, '') + path;

const failure = (reason, message) => Object.assign(new Error(message), { reason });

/**
 * Gets a JSON document from the backend. If an answer came and was no use, the error's `reason` is
 * 'refused', 'tooLarge', 'webPage' or 'unreadable'.
 */
export async function fetchJson(path, { maxBytes, signal }) {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(backendUrl(path), { signal: request.signal });
    if (!response.ok) throw failure('refused', `The backend answered ${response.status}`);
    return parse(await readText(response, maxBytes));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    abort();
  }
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw failure(/^\s*</.test(text) ? 'webPage' : 'unreadable', error.message);
  }
}

async function readText(response, maxBytes) {
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    if (bytes > maxBytes) throw failure('tooLarge', `The answer is larger than ${maxBytes} bytes`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
