import { bundleContent } from '../publisher/bundle/index.js';
import { publishStarterShelf } from '../publisher/starter.js';
import { libraryDir } from './paths.js';
import { buildWeb, isWebBuildCurrent } from './web.js';

async function prepareApp() {
  await bundleContent();
  if (await isWebBuildCurrent()) return;
  console.log('Building the web app, which takes about a minute the first time…');
  await buildWeb();
}

await Promise.all([prepareApp(), publishStarterShelf({ libraryDir: libraryDir() })]);
await import('../server/main.js');
