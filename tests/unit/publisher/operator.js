import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readCatalog } from '../../../publisher/libraryFolder.js';
import { publishFolders } from '../../../publisher/own/publishFolders.js';
import { ROOT } from '../../../scripts/paths.js';
import { scratchFolder } from './support.js';

export const METADATA =
  'title: A Book\nauthor: Someone\ncategory: hadith\ntradition: sunni\nlanguage: ar\n';

async function folderWith(t, files) {
  const root = await scratchFolder(t);
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(root, name)), { recursive: true });
    await writeFile(path.join(root, name), content);
  }
  return root;
}

/** An empty library, a `root` folder with `files`, and the ways to publish into that library. */
export async function setUp(t, files = {}) {
  const [root, libraryDir] = [await folderWith(t, files), await scratchFolder(t)];
  const run = (...args) =>
    new Promise((resolve) => {
      const command = [path.join(ROOT, 'publisher/library.js'), ...args];
      const env = { ...process.env, LIBRARY_DIR: libraryDir };
      execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
    });
  /** Publishes a new folder named "book" that holds only these files. Resolves to its outcome. */
  async function publish(bookFiles) {
    const entries = Object.entries({ 'book.yaml': METADATA, ...bookFiles });
    const inBook = entries.map(([name, content]) => [`book/${name}`, content]);
    const [outcome] = await publishFolders(await folderWith(t, Object.fromEntries(inBook)), {
      libraryDir,
    });
    return outcome;
  }
  const volumes = async () => (await readCatalog(libraryDir)).flatMap((book) => book.volumes);
  return { root, libraryDir, run, publish, volumes };
}
