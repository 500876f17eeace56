import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { prayerRecords } from '../../support/prayer';
import { settingsRecord } from '../../support/records';
import { launchApp, seedRecords } from './app';

export const setTime = (time) =>
  jest.useFakeTimers({
    now: Date.parse(time),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

export const passTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Launches the app for a user who has finished onboarding. */
export function launchWithPlace(link, place, prayerSettings) {
  seedRecords({ settings: settingsRecord(), ...prayerRecords(place, prayerSettings) });
  return launchApp(link);
}

/** Presses the control with a test id, and lets what that starts settle. */
export async function tap(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await act(async () => {});
}

export const expectText = (testID, text) =>
  expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false });

/** Makes `AppState` behave, and returns a function that moves the app to a state. */
export function followAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) =>
    act(async () => {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    });
}
