// Follows expo-location: positions need the permission, and the current one has no timeout.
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
    });
  },
};

export const Accuracy = { Balanced: 3 };

const fixOf = ({ lat, lon }) => ({ coords: { latitude: lat, longitude: lon } });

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

export async function getCurrentPositionAsync() {
  assertPermitted();
  return gpsDevice.position ? fixOf(gpsDevice.position) : new Promise(() => {});
}
