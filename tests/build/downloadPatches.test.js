import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/paths.js';
import { compile, skip } from './java/compile.js';

const PATCHED = path.join(
  ROOT,
  'node_modules/react-native-blob-util/android/src/main/java/com/ReactNativeBlobUtil/DetachedDownloads.java',
);

test(
  'stopping DownloadManager keeps only finished files, and "Wi-Fi only" reaches it',
  { skip },
  (t) => {
    const [classes, inbox] = ['classes-', 'in box-'].map((name) =>
      mkdtempSync(path.join(tmpdir(), name)),
    );
    t.after(() => [classes, inbox].forEach((folder) => rmSync(folder, { recursive: true })));
    compile(classes, 'downloadStandins.txt', [PATCHED]);
    const args = ['-cp', classes, 'com.ReactNativeBlobUtil.Scene', inbox];
    assert.equal(execFileSync('java', args, { encoding: 'utf8' }), 'any, any, Wi-Fi, 0 left');
    assert.deepEqual(readdirSync(inbox), ['finished']);
  },
);

test('iOS builds expo-file-system from its patched source, not from its prebuilt framework', () => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
  const { configuration } = JSON.parse(execFileSync('npx', args, { cwd: ROOT }));
  assert.ok(configuration.buildFromSource.includes('expo-file-system'));
});
