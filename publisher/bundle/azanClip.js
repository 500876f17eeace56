import { MPEGDecoder } from 'mpg123-decoder';
import wavefile from 'wavefile';
import { clamp } from '../../src/utils/numbers.js';

/** iOS plays its default tone in place of a sound of 30 s or more. */
const MAX_SECONDS = 29;
const MIN_SECONDS = 5;
const FRAME_SECONDS = 0.25;
const FADE_FRAMES = 2;
/** A pause is 15 dB below the median frame. */
const PAUSE_POWER = 10 ** -1.5;
const MAX_SAMPLE_RATE = 22_050;

const to16Bits = (sample) => Math.round(clamp(sample, -1, 1) * 32_767);

const powerOf = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0);

/** The samples up to the last pause that begins in time, fading out into that pause. */
export function cutAtPause(samples, sampleRate) {
  const frameLength = Math.floor(sampleRate * FRAME_SECONDS);
  const powers = Array.from({ length: MAX_SECONDS / FRAME_SECONDS }, (_, frame) =>
    powerOf(samples.subarray(frame * frameLength, (frame + 1) * frameLength)),
  );
  const median = powers.toSorted((a, b) => a - b)[powers.length >> 1];
  const quiet = powers.map((power) => power < median * PAUSE_POWER);
  const pause = quiet.findLastIndex((isQuiet, at) => isQuiet && quiet[at + 1] && !quiet[at - 1]);
  if (pause * FRAME_SECONDS < MIN_SECONDS) {
    throw new Error(`The recording has no pause between ${MIN_SECONDS} and ${MAX_SECONDS} s`);
  }
  const fadeLength = FADE_FRAMES * frameLength;
  const end = pause * frameLength + fadeLength;
  return samples.slice(0, end).map((sample, at) => sample * Math.min(1, (end - at) / fadeLength));
}

/** The opening phrases of a mono MP3 recording, as a 16-bit WAV file. */
export async function azanClip(recording) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(recording);
  decoder.free();
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, sampleRate, '16', cutAtPause(channelData[0], sampleRate).map(to16Bits));
  // A voice has next to nothing above 11 kHz, so the slow low-pass filter is left out.
  if (sampleRate > MAX_SAMPLE_RATE) wave.toSampleRate(MAX_SAMPLE_RATE, { LPF: false });
  return wave.toBuffer();
}
