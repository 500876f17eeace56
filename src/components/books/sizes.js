import { roundDuration, roundSize } from '../../utils/downloads/rounding';

export function formatSize(t, bytes) {
  const { unit, value } = roundSize(bytes);
  return t(`size.${unit}`, { value });
}

export const shortageMessage = (t, { neededBytes, freeBytes }) =>
  t('download.noSpace', { needed: formatSize(t, neededBytes), free: formatSize(t, freeBytes) });

/** The speed and the time left, or nothing while they are unknown. */
export function paceFacts(t, bytesLeft, bytesPerSecond) {
  if (!(bytesPerSecond > 0)) return [];
  const { unit, count } = roundDuration(bytesLeft / bytesPerSecond);
  return [
    t('download.speed', { size: formatSize(t, bytesPerSecond) }),
    t(`download.left.${unit}`, { count }),
  ];
}
