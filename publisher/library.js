import path from 'node:path';
import { parseArgs } from 'node:util';
import { libraryDir } from '../scripts/paths.js';
import { removeFromCatalog } from './catalog.js';
import { checkLibrary } from './check/checkLibrary.js';
import { publishFolders } from './own/publishFolders.js';
import { publishWorks } from './publishWorks.js';
import { createProgress, printSummary } from './report.js';
import { WORKS } from './works.js';

const USAGE = `npm run library                     Typeset every work into LIBRARY_DIR
npm run library -- ID...            Typeset only these works
npm run library -- --pdfs FOLDER    Publish your own PDFs
npm run library -- --check [ID...]  Compare the library with its catalog and its sources
npm run library -- --remove ID...   Withdraw these books
--workers N sets how many works are typeset or checked at once.`;

const OPTIONS = {
  pdfs: { type: 'string' },
  check: { type: 'boolean' },
  remove: { type: 'boolean' },
  workers: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

function worksNamed(ids) {
  const unknown = ids.find((id) => !WORKS.some((work) => work.id === id));
  if (unknown) {
    throw new Error(`There is no work "${unknown}". The ids are in publisher/works/.`);
  }
  return ids.length > 0 ? WORKS.filter((work) => ids.includes(work.id)) : WORKS;
}

function assertUsage({ pdfs, check, remove, workers }, ids) {
  const actions = [pdfs, check, remove].filter((action) => action !== undefined);
  const hasWrongIds = ids.length > 0 ? pdfs : remove;
  if (actions.length > 1 || pdfs === '' || hasWrongIds) throw new Error(USAGE);
  if (workers !== undefined && !/^[1-9]\d?$/.test(workers)) {
    throw new Error('--workers takes a number from 1 to 99.');
  }
}

function outcomesOf({ pdfs, check, workers }, ids) {
  const options = {
    libraryDir: libraryDir(),
    workers: workers && Number(workers),
    onOutcome: createProgress(),
  };
  if (check) return checkLibrary(ids, options);
  // npm runs a script in the project's root, and leaves the user's own folder in INIT_CWD.
  if (pdfs) return publishFolders(path.resolve(process.env.INIT_CWD ?? '', pdfs), options);
  return publishWorks(worksNamed(ids), options);
}

async function run({ values, positionals: ids }) {
  if (values.help) return console.log(USAGE);
  assertUsage(values, ids);
  if (values.remove) {
    await removeFromCatalog(libraryDir(), ids);
    return console.log(`Removed ${ids.join(', ')}.`);
  }
  const outcomes = await outcomesOf(values, ids);
  if (!printSummary(values.check ? 'Checked' : 'Published', outcomes)) process.exitCode = 1;
}

try {
  await run(parseArgs({ options: OPTIONS, allowPositionals: true }));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
