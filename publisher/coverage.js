import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { markdownTable } from 'markdown-table';
import { ROOT } from '../scripts/paths.js';
import { coverageOf } from './check/anchorCoverage.js';
import { readWork } from './readWork.js';
import { WORKS } from './works.js';

// Prints what each work's anchors reach. With --docs it also rewrites that table in the manual.

const PAGE = path.join(ROOT, 'docs/book-sources.md');
const TABLE = /(?<=<!-- coverage -->\n)\n?(?:\|.*\n)*/;

const numbersCell = (numbers) =>
  numbers
    .map(({ series, reached, highest }) => [series, `${reached}/${highest}`].join(' ').trim())
    .join(', ');

try {
  const rows = [];
  for (const work of WORKS) {
    const { numbers, ayat, narrators } = coverageOf(await readWork(work));
    const cells = [numbersCell(numbers), ayat || '', narrators || ''];
    if (cells.some(Boolean)) rows.push([work.id, ...cells]);
  }
  const table = markdownTable([['work', 'numbers', 'ayat', 'narrators'], ...rows]);
  console.log(table);
  if (process.argv.includes('--docs')) {
    await writeFile(PAGE, (await readFile(PAGE, 'utf8')).replace(TABLE, `\n${table}\n`));
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
