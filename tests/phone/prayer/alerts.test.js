import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { eraseRecords, flushRecords } from '../../../src/store/persistence/records';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/units';
import { KARACHI } from '../../support/prayer';
import { storageDevice } from '../standins/asyncStorage';
import { audioDevice } from '../standins/audio';
import { clockDevice } from '../standins/localization';
import { gpsDevice } from '../standins/location';
import { notificationDevice } from '../standins/notifications';
import { restartApp } from '../support/app';
import { followAppState, launchWithPlace, passTime, setTime, tap } from '../support/prayer';

const soundOf = (id) => (Platform.OS === 'ios' ? `azan_${id}_clip.wav` : `azan_${id}.mp3`);
const nextAlert = () => notificationDevice.pending()[0];
const pendingNames = (isWanted = Boolean) =>
  notificationDevice
    .pending()
    .filter(isWanted)
    .map(({ identifier }) => identifier.slice(11));
const useAndroidApi = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
let moveApp;

beforeEach(() => {
  setTime('2027-01-06T12:36+05:00');
  useAndroidApi(35);
  moveApp = followAppState();
  clockDevice.timeZone = 'Asia/Karachi';
  notificationDevice.permission = 'granted';
});

test('acceptance check 5: two minutes before Dhuhr, the system holds its alert with the voice', async () => {
  await launchWithPlace('/', KARACHI, { voiceId: 'sharif' });
  expect(await notificationDevice.handler.handleNotification()).toMatchObject({
    shouldPlaySound: true,
  });
  screen.unmount();
  expect(nextAlert()).toMatchObject({
    sound: soundOf('sharif'),
    content: { title: 'Dhuhr at 12:38', body: 'Karachi' },
    trigger: {
      type: 'date',
      date: Date.parse('2027-01-06T12:38+05:00'),
      channelId: 'azan-sharif-v1',
    },
  });
  expect(notificationDevice.pending()).toHaveLength(35);
  expect(notificationDevice.pending().at(-1).content.body).toMatch(/Open the app/);
});

test('a changed voice is previewed, and the next alert plays it', async () => {
  await launchWithPlace('/prayer-settings');
  expect(nextAlert().sound).toBe(soundOf('aaqib'));
  expect(screen.queryByTestId('voice-other-malmo')).toBeNull();
  await tap('preview-fajr-malmo');
  await tap('preview-other-sharif');
  expect(audioDevice.playing()).toEqual(['sharif.mp3']);
  expect(audioDevice.mode.playsInSilentMode).toBe(true);

  await tap('voice-other-sharif');
  await tap('save-prayer-settings');
  await waitFor(() => expect(nextAlert().sound).toBe(soundOf('sharif')));
  expect(audioDevice.playing()).toEqual([]);
  expect(audioDevice.players.map(({ released }) => released)).toEqual([true, true]);
});

test('with reminders the list stops at 64, and Prayer Settings says how far it reaches', async () => {
  await launchWithPlace('/prayer-settings', KARACHI, { reminderMin: 1 });
  expect(notificationDevice.requests.size).toBe(64);
  expect(nextAlert()).toMatchObject({
    sound: true,
    content: { title: 'Dhuhr in one minute, at 12:38' },
  });
  expect(screen.getByText(/set until Tuesday, 12 January 2027, 15:42/)).toBeOnTheScreen();
});

test.each([
  ['fajr', ['fajr']],
  ['all', ['dhuhr', 'asr', 'maghrib', 'isha', 'fajr']],
  ['none', []],
])('Fajr’s azan alone wakes a sleeper, until the setting says %s', async (choice, names) => {
  const waking = () => [...new Set(pendingNames(({ wakes }) => wakes))];
  await launchWithPlace('/prayer-settings', KARACHI, { reminderMin: 15 });
  expect(waking()).toEqual(['fajr']);
  await tap(`alarm-${choice}`);
  await tap('save-prayer-settings');
  await waitFor(() => expect(waking()).toEqual(names));
});

test('before Android 12, a reminder keeps far enough ahead for Doze to allow the azan', async () => {
  useAndroidApi(30);
  setTime('2027-01-06T12:00+05:00');
  await launchWithPlace('/prayer-settings', KARACHI, { reminderMin: 5 });
  const minutes = Platform.OS === 'android' ? 10 : 5;
  const [reminder, azan] = notificationDevice.pending();
  expect(reminder.content.title).toBe(`Dhuhr in ${minutes} minutes, at 12:38`);
  expect(azan.trigger.date - reminder.trigger.date).toBe(minutes * MINUTE_MS);
  expect(screen.queryAllByText(/it comes 10 minutes before/)).toHaveLength(minutes === 10 ? 1 : 0);
});

test('rescheduling writes only what changed', async () => {
  await launchWithPlace('/');
  notificationDevice.writes = [];
  await moveApp('background');
  await moveApp('active');
  expect(notificationDevice.writes).toEqual([]);
  await tap('time-asr');
  expect(notificationDevice.writes.map((id) => id.slice(11))).toEqual(Array(7).fill('asr'));
});

test('a launch brings back the alarms that a force stop drops on Android, and writes nothing on iOS', async () => {
  await launchWithPlace('/');
  notificationDevice.writes = [];
  notificationDevice.forceStop();
  await restartApp('/');
  expect(notificationDevice.pending()).toHaveLength(35);
  expect(notificationDevice.writes).toHaveLength(Platform.OS === 'android' ? 35 : 0);
});

test('a build without recordings says so and uses the tone', async () => {
  Object.keys(audioDevice.recordings).forEach((id) => delete audioDevice.recordings[id]);
  await launchWithPlace('/prayer-settings');
  expect(screen.getByText(/no azan recordings/)).toBeOnTheScreen();
  expect(nextAlert().sound).toBe(true);
});

test('a tap on a row turns its alert off or on, and that survives a restart', async () => {
  await launchWithPlace('/');
  await tap('time-dhuhr');
  await tap('time-sunrise');
  await restartApp('/');
  expect(pendingNames().slice(0, 6)).toEqual(['asr', 'maghrib', 'isha', 'fajr', 'sunrise', 'asr']);
  expect(screen.getByTestId('time-dhuhr')).not.toBeChecked();
});

test('refused notifications leave the times and a banner, until they are allowed in settings', async () => {
  notificationDevice.permission = 'denied';
  await launchWithPlace('/');
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  expect(screen.getByTestId('time-asr')).toHaveTextContent(/15:38/);
  expect(notificationDevice.pending()).toEqual([]);

  fireEvent.press(screen.getByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  await moveApp('background');
  notificationDevice.permission = 'granted';
  await moveApp('active');
  expect(screen.queryByText('Alerts are off')).toBeNull();
  expect(notificationDevice.pending()).toHaveLength(35);
});

test('a failure to schedule is shown and can be retried', async () => {
  notificationDevice.broken = true;
  await launchWithPlace('/');
  expect(screen.getByText('Alerts could not be set')).toBeOnTheScreen();
  notificationDevice.broken = false;
  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(screen.queryByTestId('alerts-banner')).toBeNull());
  expect(notificationDevice.pending()).toHaveLength(35);
});

test('an alert that is due while the list is rebuilt is neither lost nor refused', async () => {
  await launchWithPlace('/');
  await moveApp('background');
  jest.setSystemTime(nextAlert().trigger.date - 300);
  await moveApp('active');
  expect(nextAlert().identifier).toBe('2027-01-06-dhuhr');
  expect(screen.queryByTestId('alerts-banner')).toBeNull();
});

describe('after a flight from Karachi to Dubai', () => {
  async function fly(source, position) {
    setTime('2027-01-06T07:00+05:00');
    await launchWithPlace('/', { ...KARACHI, source });
    await moveApp('background');
    Object.assign(gpsDevice, {
      permission: 'granted',
      position,
      lastKnown: { ...KARACHI, timestamp: Date.now() },
    });
    clockDevice.timeZone = 'Asia/Dubai';
    await passTime(3 * HOUR_MS);
    await moveApp('active');
  }
  const DUBAI = { lat: 25.2048, lon: 55.2708 };

  test('a GPS place follows, and Dhuhr’s alert is at 12:25 there', async () => {
    await fly('gps', DUBAI);
    await waitFor(() =>
      expect(nextAlert().trigger.date).toBe(Date.parse('2027-01-06T12:25+04:00')),
    );
    expect(screen.getByTestId('place')).toHaveTextContent(/Dubai/);
  });

  test('without a fix, Home says that the times are for the earlier place', async () => {
    await fly('gps', null);
    await passTime(MINUTE_MS);
    expect(screen.getByText(/Your time zone has changed/)).toBeOnTheScreen();
  });

  test('a place that was set by hand stays', async () => {
    await fly('manual', DUBAI);
    expect(nextAlert().content.title).toBe('Dhuhr at 12:38');
    expect(screen.queryByText(/Your time zone has changed/)).toBeNull();
  });
});

test('clearing the data cancels every alert and stores none', async () => {
  await launchWithPlace('/');
  expect(notificationDevice.pending()).toHaveLength(35);
  await act(eraseRecords);
  await act(flushRecords);
  expect(notificationDevice.pending()).toEqual([]);
  expect(storageDevice.rows.has('alerts')).toBe(false);
});
