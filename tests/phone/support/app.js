import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { forgetTouches } from '../../../src/components/taps/guard';
import { flushRecords, useStorageStatus } from '../../../src/store/persistence/records';
import { hideToast } from '../../../src/store/toast';
import { storageDevice } from '../standins/asyncStorage';

/** Launches the whole app on a link such as `/library`. Stores load from the storage stand-in. */
export async function launchApp(link = '/') {
  Linking.getInitialURL.mockResolvedValue(`prayerlibrary://${link.slice(1)}`);
  useStorageStatus.setState({ phase: 'loading' });
  hideToast();
  forgetTouches();
  // A browser draws a string outside a Text, and a phone refuses it.
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
  await waitFor(() => expect(useStorageStatus.getState().phase).not.toBe('loading'));
  await act(async () => {});
}

export async function restartApp(link) {
  await act(flushRecords);
  screen.unmount();
  await launchApp(link);
}

/** Stores records, as `{ key: data }`, for the next launch. */
export function seedRecords(records) {
  for (const [key, data] of Object.entries(records)) {
    storageDevice.rows.set(key, JSON.stringify({ version: 1, data }));
  }
}
