import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { readField } from '../utils/prayer/compass';

/** At rest, Android's accelerometer points up and iOS's points down. */
const UP = Platform.OS === 'ios' ? -1 : 1;

/**
 * Reports `{ heading, field }` from the raw sensors, which need no location permission. A device
 * that lacks them reports nothing. Returns a function that stops it.
 */
export function watchHeading(intervalMs, onReading) {
  let upward;
  Accelerometer.setUpdateInterval(intervalMs);
  Magnetometer.setUpdateInterval(intervalMs);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      upward = { x: x * UP, y: y * UP, z: z * UP };
    }),
    Magnetometer.addListener((field) => {
      if (upward) onReading(readField(field, upward));
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
