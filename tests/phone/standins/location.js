// Follows expo-location: positions need the permission, and the current one has no timeout.
import { Platform } from 'react-native';

const android = Platform.OS === 'android';

export const gpsDevice = {
  reset() {
    Object.assign(this, {
      permission: 'undetermined',
      /** What the user says to the prompt. */
      answer: 'granted',
      /** `{ lat, lon }`, or null where no fix ever comes. */
      position: null,
      /** `{ lat, lon, timestamp }` or null. */
      lastKnown: null,
      /** The accuracy of each new fix that was asked for. */
      asked: [],
      /** Whether the phone can find its place from masts and Wi-Fi. */
      hasNetworkProvider: true,
      /** Resolves to whether the user accepts Android's offer to turn that on. */
      answerOffer: async () => true,
    });
  },
};

export const Accuracy = { Balanced: 3, High: 4 };

const fixOf = ({ lat, lon, accuracy = 20 }) => ({
  coords: { latitude: lat, longitude: lon, accuracy },
});

function assertPermitted() {
  if (gpsDevice.permission !== 'granted')
    throw new Error('Not authorized to use location services');
}

export const getForegroundPermissionsAsync = async () => ({
  granted: gpsDevice.permission === 'granted',
});

export async function requestForegroundPermissionsAsync() {
  if (gpsDevice.permission === 'undetermined') gpsDevice.permission = gpsDevice.answer;
  return getForegroundPermissionsAsync();
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  assertPermitted();
  const { lastKnown } = gpsDevice;
  return lastKnown && Date.now() - lastKnown.timestamp <= maxAge ? fixOf(lastKnown) : null;
}

export async function enableNetworkProviderAsync() {
  if (!android || gpsDevice.hasNetworkProvider) return;
  gpsDevice.hasNetworkProvider = await gpsDevice.answerOffer();
  if (!gpsDevice.hasNetworkProvider) throw new Error('Unsatisfied device settings');
}

export async function getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog = true }) {
  assertPermitted();
  gpsDevice.asked.push(accuracy);
  if (mayShowUserSettingsDialog) await enableNetworkProviderAsync();
  if (android && !gpsDevice.hasNetworkProvider && accuracy < Accuracy.High) {
    throw new Error('Current location is unavailable');
  }
  return gpsDevice.position ? fixOf(gpsDevice.position) : new Promise(() => {});
}
