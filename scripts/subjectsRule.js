import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './paths.js';

const SOURCE_DIR = path.join(ROOT, 'src');
const RELATIVE_IMPORT = /\bfrom '(\.[^']*)'/g;

/** 'components/reader' for any file under that folder. A layer's shared files have no subject. */
const subjectOf = (file) =>
  path
    .relative(SOURCE_DIR, file)
    .replaceAll(path.sep, '/')
    .match(/^(?:components|services|utils)\/[^/]+(?=\/)/)?.[0];

const importedSubject = (file, specifier) => subjectOf(path.resolve(file, '..', specifier));

/** The subjects that the files of each subject import from. */
function readImports() {
  const imports = {};
  for (const name of readdirSync(SOURCE_DIR, { recursive: true })) {
    const file = path.join(SOURCE_DIR, name);
    if (!name.endsWith('.js') || !subjectOf(file)) continue;
    const targets = (imports[subjectOf(file)] ??= new Set());
    for (const [, specifier] of readFileSync(file, 'utf8').matchAll(RELATIVE_IMPORT)) {
      targets.add(importedSubject(file, specifier));
    }
  }
  return imports;
}

let imports;

function leadsTo(from, to) {
  imports ??= readImports();
  const reached = new Set([from]);
  for (const subject of reached) imports[subject]?.forEach((next) => reached.add(next));
  return reached.has(to);
}

/** An ESLint rule: no subject folders import each other, directly or through others. */
export default {
  create: (context) => ({
    ImportDeclaration({ source }) {
      const own = subjectOf(context.filename);
      const other = source.value.startsWith('.') && importedSubject(context.filename, source.value);
      if (own && other && other !== own && leadsTo(other, own)) {
        const message = `${other} depends on ${own}. Move what they share to a folder below both.`;
        context.report({ node: source, message });
      }
    },
  }),
};
