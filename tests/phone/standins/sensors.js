// Follows expo-sensors: microteslas, and an accelerometer whose sign differs between the platforms.
import { Platform } from 'react-native';

function createSensor() {
  const listeners = new Set();
  return {
    listeners,
    setUpdateInterval() {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

export const Accelerometer = createSensor();
export const Magnetometer = createSensor();

export const compassDevice = {
  isSensing: () => Accelerometer.listeners.size + Magnetometer.listeners.size > 0,
  /** Holds the phone still for long enough to settle. The pose is as `sensedVectors` gives it. */
  hold({ field, up }) {
    const sign = Platform.OS === 'ios' ? -1 : 1;
    const acceleration = { x: up.x * sign, y: up.y * sign, z: up.z * sign };
    for (let reading = 0; reading < 100; reading++) {
      Accelerometer.listeners.forEach((listener) => listener(acceleration));
      Magnetometer.listeners.forEach((listener) => listener(field));
    }
  },
};
