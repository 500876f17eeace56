import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { fixOf } from '../utils/location/coordinates';
import { awaitAtMost } from './waiting';

/** Without a network, the satellites are slow to give a first fix. */
const TIMEOUT_MS = 30_000;
/** An older position may be from before a flight. */
const MAX_AGE_MS = 120_000;

/** Android's balanced accuracy leaves the GPS off, and so finds nothing without a network. */
const accuracyFor = (sparesBattery) =>
  Location.Accuracy[Platform.OS === 'android' && !sparesBattery ? 'High' : 'Balanced'];

async function measure(sparesBattery) {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: accuracyFor(sparesBattery),
      mayShowUserSettingsDialog: false,
    }));
  return fixOf(coords);
}

/**
 * Resolves to `{ point, errorKm }`, or `{ failure }`: 'denied' or 'unavailable'. Only `mayAsk` shows
 * a prompt.
 */
export async function readPosition({ mayAsk, sparesBattery }) {
  try {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { failure: 'denied' };
    // Android's offer to turn location on is not timed, and if it is declined the GPS may still do.
    if (mayAsk) await Location.enableNetworkProviderAsync().catch(() => {});
    return (await awaitAtMost(measure(sparesBattery), TIMEOUT_MS)) ?? { failure: 'unavailable' };
  } catch {
    return { failure: 'unavailable' };
  }
}
