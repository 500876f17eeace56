import { bundleContent } from '../publisher/bundle/index.js';
import { runExpo } from './expo.js';
import { WEB_DIR } from './paths.js';

await bundleContent();
runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR]);
