/** Plays a bundled file. `onEnd` comes when it finishes. Resolves to a function that stops it. */
export async function playAudio(asset, onEnd) {
  const { createAudioPlayer, setAudioModeAsync } = await import('expo-audio');
  // The user has just asked to hear it, so the silent switch does not apply.
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: false });
  const player = createAudioPlayer(asset);
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && onEnd());
  player.play();
  return () => {
    player.pause();
    // `remove` only takes the player off the module's list; `release` frees it.
    player.remove();
    player.release();
  };
}
