import { METHODS } from './methods.js';

/** The stored choice of the ordinary tone in place of an azan. */
export const TONE = 'tone';

/** The voices that can be chosen for a slot, which is 'fajr' or 'other'. */
export const voicesFor = (slot, voices) =>
  voices.filter(({ fajrOnly }) => slot === 'fajr' || !fajrOnly);

function voiceFor(slot, chosenId, method, voices) {
  if (chosenId === TONE) return null;
  const offered = voicesFor(slot, voices);
  const ofTradition = offered.filter(({ tradition }) => tradition === METHODS[method]?.tradition);
  const voice =
    offered.find(({ id }) => id === chosenId) ??
    ofTradition.find(({ fajrOnly }) => fajrOnly) ??
    ofTradition[0];
  return voice?.id ?? null;
}

/** The id of the voice that sounds in each slot, among the `voices` in the build, or null for the tone. */
export const soundingVoices = ({ method, voiceId, fajrVoiceId }, voices) => ({
  fajr: voiceFor('fajr', fajrVoiceId, method, voices),
  other: voiceFor('other', voiceId, method, voices),
});
