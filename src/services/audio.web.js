import { Asset } from 'expo-asset';

export async function playAudio(asset, onEnd) {
  const player = new Audio(Asset.fromModule(asset).uri);
  player.onended = onEnd;
  await player.play();
  return () => player.pause();
}
