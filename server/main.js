import { libraryDir, WEB_DIR } from '../scripts/paths.js';
import { createApp } from './app.js';
import { readCatalog, readSightings } from './libraryFiles.js';
import { listen } from './listen.js';

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 8080);

for (const read of [readCatalog, readSightings]) {
  await read(libraryDir()).catch((error) => console.warn(error.message));
}

const app = createApp({ libraryDir: libraryDir(), webDir: WEB_DIR });
try {
  const { url } = await listen(app, { host, port });
  console.log(`Islamic Prayer Library is at ${url}`);
} catch (error) {
  console.error(`Cannot listen there (${error.message}). Set PORT or HOST to another value.`);
  process.exitCode = 1;
}
