import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { ROOT } from '../../scripts/paths.js';
import { compile, skip } from './java/compile.js';

const PATCHED = path.join(
  ROOT,
  'node_modules/react-native-pdf/android/src/main/java/com/github/barteksc/pdfviewer',
);
const JAVA = path.join(import.meta.dirname, 'java');

const scratch = mkdtempSync(path.join(tmpdir(), 'pdf-patch-'));
after(() => rmSync(scratch, { recursive: true }));

function write(file, text) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, text);
  return file;
}

describe('the patch’s Java classes, against stand-ins', { skip }, () => {
  const classes = path.join(scratch, 'classes');

  before(() => {
    const patched = readdirSync(PATCHED).map((name) => path.join(PATCHED, name));
    compile(classes, 'standins.txt', [...patched, path.join(JAVA, 'Scenes.java')]);
  });

  for (const [title, scene, calls] of [
    [
      'opening parses no page, keeps each page’s size, and follows a rotation',
      'open',
      '842, 390, 390, view 2400',
    ],
    ['a rotation before the first tile is followed too', 'resizeBeforeFirstTile', 'view 2400'],
    [
      'a page is parsed once for all its tiles, and one page is held',
      'draw',
      'parse 2, draw 2, draw 2, draw 2, parse 1, free 2, draw 1, draw 1, free 1, close',
    ],
    [
      'without the patch, a close during drawing frees what is in use',
      'closeWhileDrawingUnpatched',
      'parse 0, close, left, CRASH, free 0',
    ],
    [
      'a close stops waiting for a slow tile, and frees the file only after it',
      'closeWhileDrawing',
      'parse 2, left, draw 2, free 2, close',
    ],
    ['so does a reload', 'reloadWhileDrawing', 'parse 2, left, draw 2, free 2, close, pages 1'],
    [
      'a tile that stalls as it is taken is dropped by a close',
      'closeAsTileIsTaken',
      'left, close',
    ],
    ['a fault in an open book is not hidden', 'faultWhileOpen', 'CRASH IllegalStateException'],
    ['a close during a zoom starts no animation, and closes once', 'closeWhileZooming', 'close'],
    ['a slide that outlives the file does nothing', 'slideAfterClose', 'close'],
    ['a load cancelled before the file opens is closed', 'cancelBeforeOpened', 'close'],
    ['a load cancelled after the file opens is closed', 'cancelOnceOpened', 'close'],
    ['a password is an error in right-to-left mode too', 'password', 'Password required'],
    ['a file with no pages is closed and refused', 'noPages', 'close, The file has no pages'],
    [
      'a page that cannot be read leaves the others readable',
      'brokenPage',
      'links 0, parse 1, draw 1, Loaded page is null',
    ],
    ['an outline that loops is left out', 'loopingOutline', 'entries 1, entries 0'],
    ['links parse their page once, and free it', 'links', 'parse 2, links 1, free 2, close'],
    ['tiles take no more memory than 120 of 256 px', 'tiles', '384 x 53, 256 x 120'],
  ]) {
    test(title, () => {
      const args = ['-cp', classes, 'com.github.barteksc.pdfviewer.Scenes', scene];
      assert.equal(execFileSync('java', args, { encoding: 'utf8', timeout: 60_000 }), calls);
    });
  }
});

describe('the step that follows an install', () => {
  /** Runs it in a project that has only these files of its packages. */
  function runAfterInstall(name, files) {
    const project = path.join(scratch, name);
    for (const kept of ['package.json', 'patches', 'scripts']) {
      cpSync(path.join(ROOT, kept), path.join(project, kept), { recursive: true });
    }
    for (const [file, text] of Object.entries(files)) {
      write(path.join(project, 'node_modules', file), text);
    }
    if (Object.keys(files).length > 0) {
      const tool = 'node_modules/patch-package';
      symlinkSync(path.join(ROOT, tool), path.join(project, tool));
    }
    return spawnSync('npm', ['run', 'postinstall'], { cwd: project, encoding: 'utf8' });
  }

  test('fails where the patch does not fit', () => {
    const { status, stdout, stderr } = runAfterInstall('changed', {
      'react-native-pdf/package.json': '{ "version": "7.0.5" }',
      'react-native-pdf/index.js': '',
    });
    assert.notEqual(status, 0);
    assert.match(stdout + stderr, /Failed to apply patch for package \S*react-native-pdf/);
  });

  test('passes where only the server is installed', () => {
    assert.equal(runAfterInstall('server', {}).status, 0);
  });
});
