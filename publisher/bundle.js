import { bundleContent } from './bundle/index.js';

await bundleContent();
