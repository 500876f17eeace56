import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { flushRecords } from '../../../src/store/persistence/records';
import { KARACHI, LONDON, prayerRecords } from '../../support/prayer';
import { settingsRecord } from '../../support/records';
import { storageDevice } from '../standins/asyncStorage';
import { motor } from '../standins/haptics';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { serveBackend } from '../support/backend';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

describe('the tasbih', () => {
  const expectCount = (count) =>
    expect(screen.getByTestId('tasbih-count')).toHaveTextContent(String(count));
  const pulses = (kind) => motor.pulses.filter((pulse) => pulse === kind).length;

  async function tap(times) {
    const area = await screen.findByTestId('tasbih-tap');
    // One act holds back rendering, as taps that outrun the screen do.
    await act(async () => {
      for (let done = 0; done < times; done++) fireEvent.press(area);
    });
  }

  function saveCounter(fields) {
    for (const [field, text] of Object.entries(fields)) {
      fireEvent.changeText(screen.getByTestId(`counter-${field}`), text);
    }
    press('Save');
  }

  test('acceptance check 10: 33 taps survive a restart, with one strong vibration', async () => {
    await launchApp('/tasbih');
    await tap(33);
    await restartApp('/tasbih');
    await screen.findByText('Target reached');
    expectCount(33);
    expect([pulses('light'), pulses('strong')]).toEqual([32, 1]);
  });

  test('tap 40, reset, tap 33: the count is 33 and the strong vibration fires again', async () => {
    await launchApp('/tasbih');
    await tap(40);
    expectCount(40);
    press('Reset');
    await tap(33);
    expectCount(33);
    expect(pulses('strong')).toBe(2);
  });

  test('the vibration switch has a name that a phone reads aloud', async () => {
    await launchApp('/tasbih');
    expect((await screen.findByLabelText(/^Vibrate/)).props.accessibilityLabel).toBe(
      'Vibrate on each tap',
    );
  });

  test('each tap is saved, and undoing a reset keeps the taps made since', async () => {
    await launchApp('/tasbih');
    for (const count of [1, 2, 3]) {
      await tap(1);
      await waitFor(() =>
        expect(JSON.parse(storageDevice.rows.get('tasbih')).data.counters[0].count).toBe(count),
      );
    }
    press('Reset');
    await tap(2);
    press('Undo');
    expectCount(5);
  });

  test('with vibration off only the target is felt, and a phone without haptics counts', async () => {
    await launchApp('/tasbih');
    motor.available = false;
    await tap(3);
    motor.available = true;
    fireEvent(screen.getByLabelText('Vibrate on each tap'), 'valueChange', false);
    await tap(30);
    expectCount(33);
    expect(motor.pulses).toEqual(['strong']);
  });

  test('a counter is created, refused a taken name, renamed and deleted', async () => {
    await launchApp('/tasbih');
    await tap(4);
    press('New counter');
    saveCounter({ name: ' allahu  AKBAR', target: '0' });
    expect(screen.getByText('Another counter has this name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 100000.')).toBeOnTheScreen();
    saveCounter({ name: 'Morning', target: '۷' });
    expectCount(0);
    expect(screen.getByText('of 7')).toBeOnTheScreen();

    press('Edit counter');
    saveCounter({ name: 'Evening' });
    await restartApp('/tasbih');
    expect(await screen.findByRole('radio', { name: 'Evening', checked: true })).toBeOnTheScreen();

    press('Delete counter');
    press('Delete');
    expect(screen.queryByText('Evening')).toBeNull();
    expectCount(4);
  });

  test('a typed name is not lost without a question', async () => {
    await launchApp('/tasbih');
    await screen.findByTestId('tasbih-tap');
    press('New counter');
    fireEvent.changeText(screen.getByTestId('counter-name'), 'Half typed');
    press('Cancel');
    press('Keep editing');
    expect(screen.getByTestId('counter-name')).toHaveDisplayValue('Half typed');
  });

  test('deleted starting counters stay deleted', async () => {
    await launchApp('/tasbih');
    await screen.findByTestId('tasbih-tap');
    for (let left = 3; left > 0; left--) {
      press('Delete counter');
      press('Delete');
    }
    await restartApp('/tasbih');
    expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  let now;
  beforeEach(() => {
    now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-02-20T06:00:00Z'));
    seedRecords({ settings: settingsRecord(), ...prayerRecords(KARACHI) });
  });
  afterEach(() => now.mockRestore());

  /** Each cell of the grid, as its Gregorian date, Hijri date and occasion marks. */
  const readGrid = () =>
    screen.getAllByTestId(/^day-/).map((cell) => ({
      time: Date.parse(cell.props.testID.slice('day-'.length)),
      hijri: within(cell).getByRole('button').props.accessibilityLabel.split('.')[0],
      marks: within(cell)
        .queryAllByTestId(/^mark-/, { includeHiddenElements: true })
        .map((mark) => mark.props.testID),
    }));

  const publish = (body) =>
    serveBackend((request, response) => response.end(request.url === '/hijri.json' ? body : '[]'));
  const homeDate = () => screen.findByTestId('hijri-date');
  const LATE_IN_KARACHI = JSON.stringify([
    { monthKey: '1448-09', offsetDays: -1, timezones: ['Asia/Karachi'] },
  ]);

  test('after Maghrib on the last day of a month, the new month marks its first day', async () => {
    now.mockReturnValue(Date.parse('2027-02-07T18:23+05:00'));
    await launchApp('/calendar');
    await screen.findByLabelText(/^1 Ramadan 1448 AH.*Began at Maghrib/);
    press('Previous month');
    expect(screen.getByLabelText(/^30 Sha.*Today/)).toBeOnTheScreen();
  });

  test('acceptance check 11: an offset of +1 shifts every date, and the marks with them', async () => {
    await launchApp('/calendar');
    await screen.findByText('Ramadan 1448');
    const before = readGrid();
    expect(before[0]).toEqual({
      time: Date.parse('2027-02-08'),
      hijri: '1 Ramadan 1448 AH',
      marks: ['mark-ramadan'],
    });

    press('+1', 'radio');
    await restartApp('/calendar');
    await screen.findByText('14 Ramadan 1448 AH');
    expect(readGrid()).toEqual(before.map((day) => ({ ...day, time: day.time - 86_400_000 })));
  });

  test("a published sighting moves Home's date, and stays after a bad answer", async () => {
    await publish(LATE_IN_KARACHI);
    await launchApp('/');
    await screen.findByText('12 Ramadan 1448 AH');

    let answered = false;
    await serveBackend((request, response) =>
      response.end('<html>Sign in</html>', () => (answered ||= request.url === '/hijri.json')),
    );
    await restartApp('/');
    await waitFor(() => expect(answered).toBe(true));
    expect(await homeDate()).toHaveTextContent('12 Ramadan 1448 AH');
  });

  test("the user's own 0 wins over a sighting, and another zone ignores it", async () => {
    await publish(LATE_IN_KARACHI);
    await launchApp('/calendar');
    await screen.findByText('12 Ramadan 1448 AH');
    press('0', 'radio');
    expect(screen.getByText('13 Ramadan 1448 AH')).toBeOnTheScreen();

    press('Automatic', 'radio');
    await act(flushRecords);
    seedRecords(prayerRecords(LONDON));
    await restartApp('/');
    expect(await homeDate()).toHaveTextContent('13 Ramadan 1448 AH');
  });

  test('the next occasions have their Gregorian dates, and so have those of another month', async () => {
    await launchApp('/calendar');
    const [next] = within(await screen.findByTestId('next-occasions')).getAllByRole('button');
    expect(next).toHaveTextContent(/Monday, 22 February 2027 15 Ramadan/);
    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
    expect(screen.queryByTestId('next-occasions')).toBeNull();
    expect(screen.getByText('Tuesday, 9 March 2027 1 Shawwal')).toBeOnTheScreen();
  });

  test('an occasion on 30 Safar falls on the 29th in 1449, and names its other date', async () => {
    await launchApp('/calendar/2027-08-02');
    expect(await screen.findByText('29 Safar 1449 AH')).toBeOnTheScreen();
    const card = screen.getByTestId('occasion-rida-death');
    expect(card).toHaveTextContent(/This month has 29 days/);
    expect(card).toHaveTextContent(/Also marked on 17 Safar · Another Shia narration/);
  });

  test('outside the table, and for a link that is no date, it says so', async () => {
    await launchApp('/calendar/2100-01-01');
    await screen.findByText(/covers only 1343 to 1500 AH/);
    await restartApp('/calendar/2027-02-30');
    await screen.findByText('This link does not name a date.');

    now.mockReturnValue(Date.parse('2080-01-01'));
    await restartApp('/calendar');
    await screen.findByText('Outside the Hijri table');
    expect(screen.getByText(/covers only 1343 to 1500 AH/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});
