import path from 'node:path';
import { parseArgs } from 'node:util';
import { libraryDir } from '../scripts/paths.js';
import { removeFromCatalog, restore } from './catalog.js';
import { checkLibrary } from './check/checkLibrary.js';
import { causeOf } from './files.js';
import { readLedger, withLock } from './ledger.js';
import { readCatalog } from './libraryFolder.js';
import { publishFolders } from './own/publishFolders.js';
import { publishWorks } from './publishWorks.js';
import { createProgress, printSummary } from './report.js';
import { WORKS } from './works.js';

const USAGE = `npm run library                     Typeset every work into LIBRARY_DIR
npm run library -- ID...            Typeset only these works
npm run library -- --pdfs FOLDER    Publish your own PDFs
npm run library -- --check [ID...]  Compare the library with its catalog and its sources
npm run library -- --remove ID...   Withdraw these books or volumes, from later runs too
npm run library -- --restore ID...  Let the next run publish them again
--workers N sets how many works are typeset or checked at once.`;

const OPTIONS = {
  pdfs: { type: 'string' },
  check: { type: 'boolean' },
  remove: { type: 'boolean' },
  restore: { type: 'boolean' },
  workers: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

async function worksNamed(ids) {
  const unknown = ids.find((id) => !WORKS.some((work) => work.id === id));
  if (unknown) {
    throw new Error(`There is no work "${unknown}". The ids are in publisher/works/.`);
  }
  const { withdrawn } = await readLedger(libraryDir());
  const barred = ids.find((id) => withdrawn.includes(id));
  if (barred) throw new Error(`${barred} was withdrawn. Run --restore ${barred} first.`);
  return WORKS.filter(({ id }) => (ids.length > 0 ? ids.includes(id) : !withdrawn.includes(id)));
}

function assertUsage(values, ids) {
  const { pdfs, workers } = values;
  const actions = ['pdfs', 'check', 'remove', 'restore'].filter((action) => action in values);
  const hasWrongIds = ids.length > 0 ? pdfs : values.remove || values.restore;
  if (actions.length > 1 || pdfs === '' || hasWrongIds) throw new Error(USAGE);
  if (workers !== undefined && !/^[1-9]\d?$/.test(workers)) {
    throw new Error('--workers takes a number from 1 to 99.');
  }
}

async function outcomesOf({ pdfs, check, workers }, ids) {
  const options = {
    libraryDir: libraryDir(),
    workers: workers && Number(workers),
    onOutcome: createProgress(),
  };
  if (check) return checkLibrary(ids, options);
  // npm runs a script in the project's root, and leaves the user's own folder in INIT_CWD.
  if (pdfs) return publishFolders(path.resolve(process.env.INIT_CWD ?? '', pdfs), options);
  return publishWorks(await worksNamed(ids), options);
}

const needsClearing = ({ rightsNotice, licence }) =>
  rightsNotice || /none is stated/i.test(licence);

async function printStanding() {
  const { withdrawn } = await readLedger(libraryDir());
  if (withdrawn.length > 0) console.log(`Withdrawn, until --restore: ${withdrawn.join(' ')}`);
  const listed = new Set((await readCatalog(libraryDir())).map((book) => book.id));
  const ids = WORKS.filter((work) => listed.has(work.id) && needsClearing(work)).map(
    ({ id }) => id,
  );
  if (ids.length === 0) return;
  console.log('Before hosting in public, clear the rights (docs/book-sources.md) or withdraw:');
  console.log(`  npm run library -- --remove ${ids.join(' ')}`);
}

async function act(values, ids) {
  if (values.remove) {
    await removeFromCatalog(libraryDir(), ids);
    console.log(`Removed ${ids.join(', ')}.`);
  } else if (values.restore) {
    await restore(libraryDir(), ids);
    console.log(`The next run that has ${ids.join(', ')} will publish it.`);
  } else {
    const outcomes = await outcomesOf(values, ids);
    if (!printSummary(values.check ? 'Checked' : 'Published', outcomes)) process.exitCode = 1;
  }
}

async function run({ values, positionals: ids }) {
  if (values.help) return console.log(USAGE);
  assertUsage(values, ids);
  await (values.check ? act(values, ids) : withLock(libraryDir(), () => act(values, ids)));
  await printStanding();
}

try {
  await run(parseArgs({ options: OPTIONS, allowPositionals: true }));
} catch (error) {
  console.error(error.path ? `${error.path}: ${causeOf(error)}.` : error.message);
  process.exitCode = 1;
}
