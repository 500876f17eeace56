import { fixOf } from '../utils/location/coordinates';

const TIMEOUT_MS = 15_000;

export async function readPosition({ mayAsk }) {
  if (!mayAsk && (await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted') {
    return { failure: 'denied' };
  }
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(fixOf(coords)),
      ({ code, PERMISSION_DENIED }) =>
        resolve({ failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: TIMEOUT_MS },
    ),
  );
}
