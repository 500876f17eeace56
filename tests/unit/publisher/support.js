import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sha256Of } from '../../../publisher/files.js';
import { listen } from '../../../server/listen.js';

export async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'publisher-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * Makes a server on loopback the only place where sources are found. `files` maps a name to its
 * text, or to a function that answers the request itself. `requests` lists what was asked for.
 */
export async function sourceServer(t) {
  const [files, requests] = [new Map(), []];
  const { url, close } = await listen((request, response) => {
    const name = request.url.slice(1);
    const file = files.get(name);
    requests.push(name);
    if (typeof file === 'function') file(response);
    else response.writeHead(file ? 200 : 404).end(file);
  });
  t.after(close);
  process.env.SOURCES_DIR = await scratchFolder(t);
  process.env.SOURCES_CACHE = await scratchFolder(t);
  process.env.SOURCES_MIRROR = url;

  function pin(file, text) {
    files.set(file, text);
    return { file, url: `${url}/${file}`, bytes: Buffer.byteLength(text), sha256: sha256Of(text) };
  }
  return { files, requests, pin };
}

export const markdown = (body) =>
  `\ufeff######OpenITI#\n#META# عنوان\n#META#Header#End#\n\n${body}`;

const WORDS = 'ذهب الولد إلى السوق واشترى خبزا ثم رجع مع أخيه من الطريق الطويل قبل المساء'.split(
  ' ',
);
/** Ordinary Arabic words. */
export const prose = (count) =>
  Array.from({ length: count }, (_, at) => WORDS[(at * 7 + (at >> 4)) % WORDS.length]).join(' ');

export const workNamed = (id, fields) => ({
  id,
  title: `Title of ${id}`,
  titleArabic: 'كتاب التجربة',
  author: 'An author',
  authorArabic: 'مؤلف',
  died: 460,
  category: 'hadith',
  tradition: 'general',
  language: 'ar',
  credit: 'The tests',
  licence: 'MIT',
  collection: 'openiti',
  ...fields,
});
