import { bundleContent } from '../publisher/bundle/index.js';
import { buildWeb } from './web.js';

await bundleContent();
await buildWeb();
console.log('The web app is in dist/.');
