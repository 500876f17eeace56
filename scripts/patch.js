// Applies patches/ after an install. A patch that does not fit fails the install.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT } from './paths.js';

const require = createRequire(import.meta.url);

// A host that installs the server alone has none of the app's packages.
const modules = require.resolve
  .paths('react-native-pdf')
  .find((folder) => existsSync(path.join(folder, 'react-native-pdf')));

if (modules) {
  const cwd = path.dirname(modules);
  const patches = path.relative(cwd, path.join(ROOT, 'patches'));
  const options = ['--patch-dir', patches, '--error-on-fail', '--error-on-warn'];
  execFileSync(process.execPath, [require.resolve('patch-package'), ...options], {
    cwd,
    stdio: 'inherit',
  });
}
