import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { sensedVectors } from '../../support/compass';
import {
  answerWithRange,
  CONTRACTS,
  pagerContract,
  pageViewContract,
  PLAIN_BOOK,
  sliderContract,
} from '../../support/contracts';
import * as services from '../../support/twins';
import { audioDevice } from '../standins/audio';
import { gpsDevice } from '../standins/location';
import { network } from '../standins/netInfo';
import { notificationDevice } from '../standins/notifications';
import { compassDevice } from '../standins/sensors';
import { shareDevice } from '../standins/sharing';
import { launchApp, restartApp } from '../support/app';
import { serveBackend } from '../support/backend';
import { pdfLoaded, shownPage } from '../support/pdf';
import { followAppState } from '../support/prayer';
import { byId, followBackButton, press } from '../support/reader';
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
    recording: () => 'azan.mp3',
    isSounding: () => audioDevice.playing().length > 0,
    playToEnd: () => audioDevice.players.at(-1).report({ didJustFinish: true }),
    face: (heading) => compassDevice.hold(sensedVectors({ level: 30, down: 30 }, { heading })),
    pressBack: followBackButton(),
    serverUrl: async () => (await serveBackend(answerWithRange)).url,
  };
  expect(await run(services, device)).toEqual(expected);
});

const slide = (event, value) =>
  act(async () => byId('scrubber').props[`onRNCSlider${event}`]({ nativeEvent: { value } }));

const reader = {
  async open() {
    await shelveLibrary([PLAIN_BOOK]);
    await launchApp('/read/book-1');
  },
  reopen: (query) => restartApp(`/read/book-1${query}`),
  async jumpTo(page) {
    fireEvent(byId('page-field'), 'focus');
    fireEvent.changeText(byId('page-field'), String(page));
    fireEvent(byId('page-field'), 'submitEditing');
  },
  step: () => slide('ValueChange', shownPage() + 1),
  async slideToEnd({ whileHeld }) {
    const { value, maximumValue } = byId('scrubber').props;
    await slide('SlidingStart', value);
    await slide('ValueChange', maximumValue);
    await whileHeld();
    await slide('SlidingComplete', maximumValue);
  },
  async shows(page) {
    await pdfLoaded();
    await waitFor(() => expect(shownPage()).toBe(page));
    expect(byId('page-indicator')).toHaveTextContent(new RegExp(`^${page} / `));
  },
};

test('page view: it opens at a page, jumps, and reopens where it was', () =>
  pageViewContract(reader));

test('slider: a step counts at once, and a drag when it is let go', () => sliderContract(reader));

test('pager: a swipe goes on from the page that shows, also after a tap', async () => {
  await shelveLibrary([PLAIN_BOOK]);
  await launchApp('/library');
  const shownPosition = () =>
    [byId('pager').props.children].flat().findIndex(({ props }) => !props['aria-hidden']);
  await pagerContract({
    tap: (section) => press(`section-${section}`),
    swipe: (step) =>
      fireEvent(byId('pager'), 'pageSelected', {
        nativeEvent: { position: shownPosition() + step },
      }),
    shows: (section) => waitFor(() => expect(byId(`section-${section}`)).toBeSelected()),
  });
});
