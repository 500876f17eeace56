import { create } from 'zustand';
import recordings from '../../generated/voices';
import { VOICES } from '../data/voices';
import { playAudio } from '../services/audio';

/** The voices whose recordings could be had when this app was built. */
export const bundledVoices = () => VOICES.filter(({ id }) => id in recordings);

/** `playing` is null or `{ voiceId }`, a new object for each playing. */
export const usePlayback = create(() => ({ playing: null }));

let stopAudio = null;

export function stopVoice() {
  stopAudio?.();
  stopAudio = null;
  usePlayback.setState({ playing: null });
}

/** Plays a whole azan in place of any other. Resolves to whether it could start. */
export async function playVoice(voiceId) {
  stopVoice();
  const playing = { voiceId };
  const isCurrent = () => usePlayback.getState().playing === playing;
  const finish = () => isCurrent() && stopVoice();
  usePlayback.setState({ playing });
  try {
    const stop = await playAudio(recordings[voiceId], finish);
    if (isCurrent()) stopAudio = stop;
    else stop();
    return true;
  } catch {
    finish();
    return false;
  }
}
