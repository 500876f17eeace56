import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Tiles from '../../../src/components/home/Tiles';
import { earthFieldAt } from '../../../src/utils/prayer/earthField';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/time/units';
import { sensedVectors } from '../../support/compass';
import { KARACHI, LONDON, prayerRecords } from '../../support/prayer';
import { clockDevice } from '../standins/localization';
import { gpsDevice } from '../standins/location';
import { notificationDevice } from '../standins/notifications';
import { compassDevice } from '../standins/sensors';
import { launchApp } from '../support/app';
import {
  expectText,
  followAppState,
  launchWithPlace,
  passTime,
  setTime,
  tap,
} from '../support/prayer';

let moveApp;

beforeEach(() => {
  setTime('2027-01-06T12:36+05:00');
  moveApp = followAppState();
});

describe('onboarding', () => {
  async function askForLocation() {
    await launchApp();
    await tap('onboarding-next');
    await tap('onboarding-next');
    await tap('locate');
  }

  test('acceptance check 1: a position in London gives MWL times on London’s clock', async () => {
    gpsDevice.position = LONDON;
    await askForLocation();
    expect(await screen.findAllByText('Suggested here')).toHaveLength(2);
    expect(screen.getByTestId('onboarding-next')).toBeDisabled();
    await tap('method-mwl');
    await tap('onboarding-next');
    await tap('allow-alerts');
    expectText('place', 'London');
    const times = { fajr: '06:02', sunrise: '08:05', dhuhr: '12:06', maghrib: '16:08' };
    for (const [name, time] of Object.entries(times)) expectText(`time-${name}`, time);
    expect(notificationDevice.pending()).toHaveLength(35);
  });

  test('acceptance check 4: a refusal opens Manual Location, where coordinates give times', async () => {
    gpsDevice.answer = 'denied';
    clockDevice.timeZone = 'Europe/London';
    await askForLocation();
    expectText('location-failure', 'not allowed');
    fireEvent.changeText(screen.getByTestId('lat-field'), '۲۴٫۸۶');
    await tap('save-coordinates');
    expect(screen.getByText('Enter a number, such as 67.00')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByTestId('lon-field'), '67,00');
    await tap('save-coordinates');
    await tap('method-shafii');
    await tap('onboarding-next');
    await tap('onboarding-decline');
    expectText('time-asr', '15:38');
    expectText('alerts-banner', 'Turn on');
  });

  test('a fix that never comes opens Manual Location after the timeout', async () => {
    await askForLocation();
    expectText('locate', 'Finding your position');
    await passTime(30 * SECOND_MS);
    expectText('location-failure', 'could not be found');
  });
});

describe('Home', () => {
  test('rolls over at Maghrib and at midnight', async () => {
    setTime('2027-02-07T18:19+05:00');
    await launchWithPlace('/');
    expectText('hijri-date', "30 Sha'ban");
    expectText('next-prayer', 'Maghrib');
    await passTime(4 * MINUTE_MS);
    expectText('hijri-date', '1 Ramadan 1448');
    expectText('civil-date', '7 February');
    expectText('next-prayer', 'Isha');

    jest.setSystemTime(Date.parse('2027-02-07T23:59+05:00'));
    await passTime(2 * MINUTE_MS);
    expectText('hijri-date', '1 Ramadan 1448');
    expectText('civil-date', 'Monday, 8 February');
    expectText('next-prayer', 'Fajr');
  });

  test('renders only the countdown each second, and nothing in the background', async () => {
    const tiles = jest.spyOn(Tiles, 'default');
    await launchWithPlace('/');
    expect(tiles).toHaveBeenCalled();
    tiles.mockClear();
    await passTime(61 * SECOND_MS);
    expectText('countdown', '00:00:59');
    expect(tiles).not.toHaveBeenCalled();

    await moveApp('background');
    await passTime(30 * SECOND_MS);
    expect(jest.getTimerCount()).toBe(0);
    await moveApp('active');
    expectText('countdown', '00:00:29');
  });

  test('a method’s Asr school leaves with it, and one that the user set stays and is shown', async () => {
    async function save(...choices) {
      for (const id of ['prayer-settings', ...choices, 'save-prayer-settings']) await tap(id);
    }
    await launchWithPlace('/');
    await save('method-hanafi', 'method-mwl');
    expectText('time-asr', 'Asr15:38');
    await save('asr-hanafi', 'method-karachi');
    expectText('time-asr', 'AsrHanafi16:22');
  });

  test('shows each offset, and Fajr’s on Imsak too', async () => {
    const offsets = { ...prayerRecords().prayerSettings.offsets, fajr: -2, maghrib: 3 };
    await launchWithPlace('/', KARACHI, { offsets });
    expectText('time-imsak', '−2 min');
    expectText('time-fajr', '−2 min');
    expectText('time-maghrib', '+3 min');
    expectText('time-dhuhr', 'Dhuhr12:38');
  });

  test('after 00:00 tells last night’s Isha from tonight’s', async () => {
    setTime('2027-06-22T00:05+02:00');
    await launchWithPlace('/', {
      name: 'Oslo',
      lat: 59.9139,
      lon: 10.7522,
      timezone: 'Europe/Oslo',
    });
    expectText('next-prayer', 'Last night’s Isha at 00:12');
    expectText('time-isha', 'early tomorrow');
  });

  test('does not speak of Ramadan on the eve of 1 Shawwal', async () => {
    setTime('2027-03-08T18:20+03:00');
    const makkah = { name: 'Makkah', lat: 21.4225, lon: 39.8262, timezone: 'Asia/Riyadh' };
    await launchWithPlace('/', makkah, { method: 'ummAlQura' });
    expect(screen.getByText(/In Ramadan/)).toBeOnTheScreen();
    await passTime(10 * MINUTE_MS);
    expectText('hijri-date', '1 Shawwal');
    expect(screen.queryByText(/Ramadan/)).toBeNull();
    expect(screen.getByText(/tonight’s Isha two hours after/)).toBeOnTheScreen();
  });

  test('follows a 12-hour clock, and explains estimated times', async () => {
    setTime('2027-06-21T12:00Z');
    clockDevice.uses24hourClock = false;
    await launchWithPlace('/', LONDON);
    expectText('time-isha', '≈ 11:27 PM');
    expectText('estimate-note', 'estimated');
  });
});

describe('Qibla', () => {
  const SEATTLE = {
    name: 'Seattle',
    lat: 47.6062,
    lon: -122.3321,
    timezone: 'America/Los_Angeles',
  };
  const earth = earthFieldAt(SEATTLE, Date.parse('2027-01-06'));
  const hold = (pose, field = earth) => act(() => compassDevice.hold(sensedVectors(field, pose)));

  test('acceptance check 6: Karachi’s bearing and distance show as text without a magnetometer', async () => {
    await launchWithPlace('/qibla', KARACHI);
    await passTime(2 * SECOND_MS);
    expectText('qibla-bearing', '267.7°');
    expectText('qibla-distance', '2,800 km');
    expect(screen.getByText(/no compass/)).toBeOnTheScreen();
    expect(screen.queryByTestId('qibla-dial')).toBeNull();
  });

  test('a tilted phone finds true north without the location permission', async () => {
    gpsDevice.permission = 'denied';
    await launchWithPlace('/qibla', SEATTLE);
    hold({ heading: 17.6, pitch: 30, roll: -20 });
    expectText('qibla-guide', 'Turn left');
    hold({ heading: 2.8, pitch: 30, roll: -20 });
    expectText('qibla-guide', 'Facing the qibla');
    expectText('qibla-accuracy', 'high');
  });

  test('the figure of eight shows while the accuracy is low', async () => {
    await launchWithPlace('/qibla', SEATTLE);
    hold({ heading: 0 }, { level: 90, down: 5 });
    expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
    hold({ heading: 0 });
    expect(screen.queryByText('Calibrate the compass')).toBeNull();
  });

  test('the sensors rest in the background and after leaving', async () => {
    await launchWithPlace('/qibla', SEATTLE);
    await moveApp('background');
    expect(compassDevice.isSensing()).toBe(false);
    await moveApp('active');
    expect(compassDevice.isSensing()).toBe(true);
    await tap('back');
    expect(compassDevice.isSensing()).toBe(false);
  });
});
