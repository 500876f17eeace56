import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CONTRACTS, PLAIN_BOOK, pageViewContract } from '../../support/contracts';
import * as services from '../../support/twins';
import { gpsDevice } from '../standins/location';
import { network } from '../standins/netInfo';
import { notificationDevice } from '../standins/notifications';
import { shareDevice } from '../standins/sharing';
import { launchApp, restartApp } from '../support/app';
import { pdfLoaded, shownPage } from '../support/pdf';
import { followAppState } from '../support/prayer';
import { shelveLibrary } from '../support/shelf';

test.each(Object.entries(CONTRACTS))('%s', async (_, { run, expected }) => {
  const moveApp = followAppState();
  const device = {
    alertsThatRing: () => notificationDevice.pending().map(({ identifier }) => identifier),
    sharedFile: () => shareDevice.sharedFiles.map(({ name, text }) => ({ name, text }))[0],
    willPick: (text) => (shareDevice.pick = text),
    setOnline: (online) => network.switchTo(online ? 'wifi' : 'none'),
    allowPosition: (position) => Object.assign(gpsDevice, { permission: 'granted', position }),
    setSuspended: (isSuspended) => moveApp(isSuspended ? 'background' : 'active'),
  };
  expect(await run(services, device)).toEqual(expected);
});

test('page view: it opens at a page, jumps, and reopens where it was', async () => {
  await shelveLibrary([PLAIN_BOOK]);
  await pageViewContract({
    open: () => launchApp('/read/book-1'),
    reopen: (query) => restartApp(`/read/book-1${query}`),
    async jumpTo(page) {
      fireEvent(screen.getByTestId('page-field'), 'focus');
      fireEvent.changeText(screen.getByTestId('page-field'), String(page));
      fireEvent(screen.getByTestId('page-field'), 'submitEditing');
    },
    async shows(page) {
      await pdfLoaded();
      await waitFor(() => expect(shownPage()).toBe(page));
      expect(screen.getByTestId('page-indicator')).toHaveTextContent(new RegExp(`^${page} / `));
    },
  });
});
