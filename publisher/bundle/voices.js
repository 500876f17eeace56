import { rm } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_DIR } from '../../scripts/paths.js';
import { soundFiles, VOICES } from '../../src/data/voices.js';
import { readPinned, SourceUnavailableError } from '../pinned.js';
import { azanClip } from './azanClip.js';
import { writeGenerated } from './output.js';

const GITHUB = 'https://raw.githubusercontent.com';

const RECORDINGS = {
  aaqib: {
    file: 'azan/aaqib-azeez.mp3',
    url: `${GITHUB}/zorino96/sallaty/3ee9e1630119d0d235a40c2f2a9964fb44c46e6d/public/audio/adhan-aqib.mp3`,
    bytes: 1385160,
    sha256: 'cd256bc523f05a4ba1789cfebc6ff1002f0d752ded7c034fedbb78ed640669c1',
  },
  malmo: {
    file: 'azan/fajr-malmo.mp3',
    url: `${GITHUB}/MenuCloud-Berlin/salati-tv-build/8a86a3f7aec84eff7470ac0da3cc3f4584a39b41/assets/audio/azan/fajr.mp3`,
    bytes: 1464264,
    sha256: '303e979b53d779d298b814240a8215c4450617d3ecdc27ab7f7d3c9968666bc1',
  },
  sharif: {
    file: 'azan/shia-sharif.mp3',
    url: `${GITHUB}/saeedjassani/ShiaCompanion/913b052a3910b3ecdc654510d139c9dbad7af225/android/app/src/main/res/raw/sharif.mp3`,
    bytes: 220935,
    sha256: '6300f74b82133bb5d73db1057db85cd3cc6c55f68e1efabed0a072bf978195d7',
  },
};

/** Resolves to the voice's id, or to null when its recording cannot be had. */
async function bundleVoice({ id }) {
  const { full, clip } = soundFiles(id);
  try {
    const recording = await readPinned(RECORDINGS[id]);
    await writeGenerated(`sounds/${full}`, recording);
    await writeGenerated(`sounds/${clip}`, await azanClip(recording));
    return id;
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    console.warn(`Building without the voice "${id}": ${error.message}`);
    for (const file of [full, clip]) {
      await rm(path.join(GENERATED_DIR, 'sounds', file), { force: true });
    }
    return null;
  }
}

/** Writes the notification sounds, and voices.js, which tells the app which of them it has. */
export async function bundleVoices() {
  const ids = (await Promise.all(VOICES.map(bundleVoice))).filter(Boolean);
  function writeIndex(name, sourceOf) {
    const lines = ids.map((id) => `  ${id}: ${sourceOf(soundFiles(id).full)},\n`);
    return writeGenerated(name, `export default {\n${lines.join('')}};\n`);
  }
  await writeIndex('voices.js', (file) => `require('./sounds/${file}')`);
  // Android already holds each recording for its notifications, and plays it by that resource name.
  await writeIndex('voices.android.js', (file) => `'${path.parse(file).name}'`);
}
