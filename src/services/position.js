import * as Location from 'expo-location';

const TIMEOUT_MS = 15_000;
/** An older position may be from before a flight. */
const MAX_AGE_MS = 120_000;

async function measure(mayAsk) {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayAsk,
    }));
  return { point: { lat: coords.latitude, lon: coords.longitude } };
}

/** Resolves to `{ point }`, or `{ failure }`: 'denied' or 'unavailable'. Only `mayAsk` shows a prompt. */
export async function readPosition({ mayAsk }) {
  let timer;
  try {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { failure: 'denied' };
    const timeout = new Promise((_, reject) => {
      timer = setTimeout(reject, TIMEOUT_MS);
    });
    return await Promise.race([measure(mayAsk), timeout]);
  } catch {
    return { failure: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
