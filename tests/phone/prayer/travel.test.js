import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time/units';
import { KARACHI } from '../../support/prayer';
import { clockDevice } from '../standins/localization';
import { Accuracy, gpsDevice } from '../standins/location';
import { notificationDevice } from '../standins/notifications';
import {
  expectText,
  followAppState,
  launchWithPlace,
  passTime,
  setTime,
  tap,
} from '../support/prayer';

const MEDINA = { name: 'Medina', lat: 24.4686, lon: 39.6142, timezone: 'Asia/Riyadh' };
const AZIZIYAH = { lat: 21.405, lon: 39.875 };
const LAHORE = { lat: 31.558, lon: 74.3507 };
const maghribAlert = () =>
  notificationDevice.pending().find(({ identifier }) => identifier.endsWith('maghrib'));
let moveApp;

beforeEach(() => {
  setTime('2027-01-06T12:00+05:00');
  moveApp = followAppState();
  notificationDevice.permission = 'granted';
  gpsDevice.permission = 'granted';
  clockDevice.timeZone = 'Asia/Karachi';
});

function launchMeasured(link, place, position) {
  clockDevice.timeZone = place.timezone;
  gpsDevice.position = position;
  return launchWithPlace(link, { ...place, source: 'gps', updatedAt: Date.now() - 3 * DAY_MS });
}

describe('a measured place', () => {
  test('follows from Karachi to Lahore when the app opens, and never in the background', async () => {
    await launchMeasured('/', KARACHI, KARACHI);
    const before = maghribAlert().trigger.date;
    await moveApp('background');
    Object.assign(gpsDevice, { position: LAHORE, asked: [] });
    await passTime(2 * HOUR_MS);
    expect(gpsDevice.asked).toEqual([]);
    await moveApp('active');
    await waitFor(() => expect(before - maghribAlert().trigger.date).toBe(44 * MINUTE_MS));
    expectText('place', 'Lahore');
    expect(gpsDevice.asked).toEqual([Accuracy.Balanced]);
  });

  test('follows from Medina to Makkah when Qibla opens, also with no network', async () => {
    await launchMeasured('/', MEDINA, MEDINA);
    Object.assign(gpsDevice, { position: AZIZIYAH, hasNetworkProvider: false });
    await tap('tile-qibla');
    await waitFor(() => expectText('qibla-bearing', '291.1°'));
  });

  test.each([
    ['a few streets away', { lat: 24.864, lon: 67.002 }],
    ['too rough to tell', { lat: 25.1, lon: 67.3, accuracy: 50_000 }],
  ])('stays, with its alerts, after a fix %s', async (_, position) => {
    await launchMeasured('/', KARACHI, KARACHI);
    notificationDevice.writes = [];
    await moveApp('background');
    gpsDevice.position = position;
    await moveApp('active');
    await passTime(MINUTE_MS);
    expect(notificationDevice.writes).toEqual([]);
    expect(screen.queryByTestId('place-age')).toBeNull();
  });

  test('shows its age while it cannot be checked, with no prompt, until Qibla updates it', async () => {
    gpsDevice.permission = 'undetermined';
    await launchMeasured('/', MEDINA, AZIZIYAH);
    expectText('place-age', 'Last located 3 days ago');
    await tap('tile-qibla');
    expectText('qibla-doubt', 'Last located 3 days ago');
    expectText('qibla-bearing', '176.');
    expect(gpsDevice.permission).toBe('undetermined');
    await tap('locate');
    await waitFor(() => expectText('qibla-bearing', '291.1°'));
    expect(screen.queryByTestId('qibla-doubt')).toBeNull();
  });

  test('keeps Qibla’s exact fix when the app’s rough one comes later', async () => {
    let arrive;
    const slow = new Promise((resolve) => (arrive = resolve));
    jest.spyOn(require('expo-location'), 'getLastKnownPositionAsync').mockReturnValueOnce(slow);
    await launchMeasured('/', MEDINA, AZIZIYAH);
    await tap('tile-qibla');
    gpsDevice.position = { lat: 21.415, lon: 39.87, accuracy: 2000 };
    arrive(null);
    await passTime(MINUTE_MS);
    expectText('qibla-bearing', '291.1°');
  });

  test('gives way to a place that is typed while the check waits', async () => {
    let arrive;
    const slow = new Promise((resolve) => (arrive = resolve));
    jest.spyOn(require('expo-location'), 'getLastKnownPositionAsync').mockReturnValueOnce(slow);
    await launchMeasured('/location', KARACHI, LAHORE);
    fireEvent.changeText(screen.getByTestId('lat-field'), '30.1841, 67.0014');
    await tap('save-coordinates');
    arrive(null);
    await passTime(MINUTE_MS);
    expectText('place', 'Quetta');
  });
});

describe('a searched city near the Kaaba', () => {
  const searched = (name, lat, lon) => ({ name, lat, lon, timezone: 'Asia/Riyadh' });

  test('gives no direction from Makkah’s centre, and is measured only on request', async () => {
    gpsDevice.position = AZIZIYAH;
    await launchWithPlace('/qibla', searched('Mecca, Saudi Arabia', 21.42664, 39.82563));
    expect(screen.getByText(/centre of Mecca is too near/)).toBeOnTheScreen();
    expect(screen.queryByTestId('qibla-bearing')).toBeNull();
    expect(gpsDevice.asked).toEqual([]);
    await tap('locate');
    await waitFor(() => expectText('qibla-bearing', '291.1°'));
  });

  test('gives Jeddah’s with a warning', async () => {
    await launchWithPlace('/qibla', searched('Jeddah, Saudi Arabia', 21.49, 39.186));
    expect(screen.getByText(/from the centre of Jeddah/)).toBeOnTheScreen();
    expectText('qibla-distance', '67 km');
  });
});

describe('typed coordinates', () => {
  const type = (field, text) => fireEvent.changeText(screen.getByTestId(`${field}-field`), text);

  test('in Chaman take a Karachi phone’s zone', async () => {
    await launchWithPlace('/location');
    type('lat', '30.9177, 66.4526');
    expectText('zone', 'Asia/Karachi');
  });

  test('keep a chosen zone through a small correction, but not to another place', async () => {
    await launchWithPlace('/location');
    type('lat', '51.5074, -0.1278');
    await tap('zone');
    fireEvent.changeText(screen.getByLabelText('Search zones'), 'Delhi');
    fireEvent.press(screen.getByText('Asia/Kolkata'));
    type('lat', '51.507');
    expectText('zone', 'Asia/Kolkata');
    type('lat', '24.86, 67.00');
    expectText('zone', 'Asia/Karachi');
  });
});
