import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { runExpo } from '../../scripts/expo.js';
import { ROOT } from '../../scripts/paths.js';
import { soundPaths } from '../../scripts/sounds.js';
import { soundFiles } from '../../src/data/voices.js';

const scratch = mkdtempSync(path.join(tmpdir(), 'phone-build-'));
after(() => rmSync(scratch, { recursive: true }));

const noVoices = soundPaths('full').length === 0 && 'no voices were built';
const read = (name) => readFileSync(path.join(scratch, name), 'utf8');
const namesIn = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe('the native projects', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const infoPlist = () => read('ios/IslamicPrayerLibrary/Info.plist');

  // Prebuild rewrites package.json and adds folders, so it runs on a copy.
  before(async () => {
    for (const name of [
      'app.config.js',
      'index.js',
      'package.json',
      'scripts',
      'src/data',
      'src/theme',
      'generated',
    ]) {
      cpSync(path.join(ROOT, name), path.join(scratch, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
    const template = path.join(ROOT, 'node_modules/expo/template.tgz');
    await runExpo(['prebuild', '--no-install', '--template', template], { cwd: scratch });
  });

  test('Android asks only for the permissions that the app uses', () => {
    const { dependencies } = JSON.parse(read('package.json'));
    const libraryManifests = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((name) => existsSync(path.join(scratch, name)));
    const all = [manifest(), ...libraryManifests.map(read)].join('\n');
    const asked = new Set(namesIn(all, /<uses-permission[^>]*name="[\w.]*?(\w+)"/g));
    for (const removed of namesIn(manifest(), /name="[\w.]*?(\w+)"[^>]*tools:node="remove"/g)) {
      asked.delete(removed);
    }
    assert.deepEqual([...asked].sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('iOS asks for location while in use and motion, and has no microphone, background mode or push', () => {
    assert.deepEqual(namesIn(infoPlist(), /<key>(\w+UsageDescription)</g).sort(), [
      // The development client finds its server with this one, and a release build strips it.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    assert.doesNotMatch(infoPlist(), /UIBackgroundModes/);
    assert.doesNotMatch(read('ios/IslamicPrayerLibrary/IslamicPrayerLibrary.entitlements'), /aps-/);
  });

  test('the phone’s language does not mirror the app', () => {
    assert.match(infoPlist(), /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
    assert.match(
      read('android/app/src/main/res/values/strings.xml'),
      /ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test('stored coordinates are in no backup', () => {
    assert.match(manifest(), /android:allowBackup="false"/);
    assert.match(manifest(), /android:dataExtractionRules="@xml\/extraction_rules"/);
    assert.match(
      read('android/app/src/main/res/xml/extraction_rules.xml'),
      /exclude domain="database"/,
    );
    assert.match(infoPlist(), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test(
    'Android holds only the whole recordings, and iOS only the clips',
    { skip: noVoices },
    () => {
      const soundsIn = (folder) =>
        readdirSync(path.join(scratch, folder)).filter((name) => name.startsWith('azan'));
      const named = (kind) => soundPaths(kind).map((file) => path.basename(file));
      assert.deepEqual(soundsIn('android/app/src/main/res/raw'), named('full'));
      assert.deepEqual(soundsIn('ios/IslamicPrayerLibrary'), named('clip'));
      const xcodeProject = read('ios/IslamicPrayerLibrary.xcodeproj/project.pbxproj');
      for (const name of named('clip'))
        assert.ok(xcodeProject.includes(`${name} in Resources`), name);
    },
  );

  test('iOS may send time-sensitive alerts', () => {
    assert.match(
      read('ios/IslamicPrayerLibrary/IslamicPrayerLibrary.entitlements'),
      /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  });

  test('Android builds the patched notifications library, and not its prebuilt copy', () => {
    const { buildFromSource } = JSON.parse(read('package.json')).expo.autolinking.android;
    assert.ok(buildFromSource.includes('expo-notifications'));
  });

  function release(address) {
    const args = 'export:embed --platform android --dev false --bundle-output out.js'.split(' ');
    return runExpo(args, { cwd: scratch, env: { EXPO_PUBLIC_BACKEND_URL: address } });
  }

  test('a release says what it lacks: an HTTPS address, the duas and the voices', async () => {
    rmSync(path.join(scratch, 'generated'), { recursive: true });
    await assert.rejects(
      release('http://localhost:8080'),
      /EXPO_PUBLIC_BACKEND_URL to the https[^]*duas are missing[^]*voices are missing/,
    );
  });

  test('a release needs both files of every voice', async () => {
    const folder = path.join(scratch, 'generated/sounds');
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    for (const name of [...Object.values(soundFiles('aaqib')), soundFiles('malmo').full]) {
      writeFileSync(path.join(folder, name), '');
    }
    await assert.rejects(release('https://example.org'), /voices are missing: malmo, sharif\./);
  });
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle builds with the phone's PDF view and without the browser's`, async () => {
    const output = path.join(ROOT, '.cache', `export-${platform}`);
    await runExpo(['export', '--platform', platform, '--no-bytecode', '--output-dir', output]);
    const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
    const { bundle, assets } = fileMetadata[platform];
    assert.ok(readFileSync(path.join(output, bundle), 'utf8').includes('RNPDFPdfView'));
    assert.ok(!assets.some((asset) => asset.ext === 'wasm'));
    // Android previews the notifications' own copy. iOS has only clips there.
    const recordings = assets.filter(({ ext }) => ext === 'mp3' || ext === 'wav');
    assert.equal(recordings.length, platform === 'ios' ? soundPaths('full').length : 0);
  });
}
