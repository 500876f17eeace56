import { act, fireEvent, screen } from '@testing-library/react-native';
import { beginTouch, claimTap } from '../../../src/components/taps/guard';
import { flushRecords } from '../../../src/store/persistence/records';
import { SET } from '../../support/readerBooks';
import { SCREENS } from '../../support/screens';
import { MIXED_BOOKS } from '../../support/shelfBooks';
import { busyUser, OVERLAYS } from '../../support/taps';
import { storageDevice } from '../standins/asyncStorage';
import { launchApp, seedRecords } from '../support/app';
import { pdfLoaded } from '../support/pdf';
import { shelveLibrary } from '../support/shelf';

let clock = 0;

/** Sends a touch down the tree as a phone does, and then the `event` that a control makes of it. */
function touch(control, { afterMs = 1000, x = 100 } = {}, event = ['press']) {
  clock += afterMs;
  const sent = { nativeEvent: { pageX: x, pageY: 300, timestamp: clock } };
  let root = control;
  while (!root.props.onTouchStartCapture) root = root.parent;
  root.props.onTouchStartCapture(sent);
  fireEvent(control, ...event);
  root.props.onTouchEndCapture(sent);
}

function tapOnEarlierScreen() {
  beginTouch(100, 300, clock);
  claimTap();
}

const findButton = async (name) => (await screen.findAllByRole('button', { name }))[0];
const count = () => screen.getByTestId('tasbih-count');
const settle = () => act(flushRecords);

async function open(link) {
  await shelveLibrary([SET, ...MIXED_BOOKS], { only: ['set-1'] });
  seedRecords(busyUser());
  await launchApp(link);
  if (link.startsWith('/read/')) await pdfLoaded();
  await screen.findAllByTestId(SCREENS[link]);
}

/** Each control on the screen, with the event that a tap on it sends. */
const controls = () =>
  screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && props.onStartShouldSetResponder && props.onClick,
  )
    .map((control) => [control, ['press']])
    .concat(
      screen
        .queryAllByRole('switch')
        .map((control) => [control, ['valueChange', !control.props.value]]),
    );

const shown = () =>
  JSON.stringify(screen.toJSON(), [
    'children',
    'props',
    'accessibilityState',
    'checked',
    'selected',
    'value',
  ]);

// Jest lays nothing out, so the second tap is tried on every control that it could land on.
test.each([...Object.keys(SCREENS).map((link) => [link, undefined]), ...OVERLAYS])(
  'no control of %s (after %s) answers the second tap of a double tap',
  async (link, opener) => {
    await open(link);
    if (opener) touch(await findButton(opener));
    else tapOnEarlierScreen();
    await settle();
    const all = controls();
    expect(all.length).toBeGreaterThan(0);
    const before = shown();
    const writes = storageDevice.writes.length;
    for (const [control, event] of all) {
      touch(control, { afterMs: 250 }, event);
      clock -= 250;
    }
    expect(shown()).toBe(before);
    await settle();
    expect(storageDevice.writes.slice(writes).map(([key]) => key)).toEqual([]);
  },
);

test.each([80, 250])('a bin tapped twice in %i ms removes one bookmark', async (afterMs) => {
  await open('/bookmarks');
  touch(await findButton(/^Remove the bookmark/));
  touch(await findButton(/^Remove the bookmark/), { afterMs });
  expect(screen.getAllByTestId('bookmark').length).toBe(2);
});

test('a later tap, a tap elsewhere and a screen reader all act', async () => {
  await open('/bookmarks');
  touch(await findButton(/^Remove the bookmark/));
  touch(await findButton(/^Remove the bookmark/), { afterMs: 400 });
  touch(await findButton(/^Remove the bookmark/), { afterMs: 100, x: 160 });
  expect(screen.getByText(/^No bookmarks yet/)).toBeOnTheScreen();
  fireEvent.press(await findButton('Undo'));
  expect(screen.getAllByTestId('bookmark').length).toBe(3);
});

test('Save adds no count, and fast counting loses none', async () => {
  await open('/tasbih');
  touch(await findButton('Edit counter'));
  touch(await findButton('Save'));
  touch(count(), { afterMs: 120 });
  expect(count()).toHaveTextContent('0');
  touch(count());
  for (let taps = 1; taps < 20; taps++) touch(count(), { afterMs: 80 });
  expect(count()).toHaveTextContent('20');
});

test('a stepper repeats', async () => {
  await open('/prayer-settings');
  for (const afterMs of [1000, 80, 80]) touch(await findButton(/^Increase/), { afterMs });
  expect(screen.getByText(/\+3/)).toBeOnTheScreen();
});

test('the second tap moves no slider', async () => {
  await open('/duas/quran-guidance');
  const slider = () => screen.getByTestId('dua-font-size');
  const { value } = slider().props;
  tapOnEarlierScreen();
  touch(slider(), { afterMs: 150 }, ['slidingStart']);
  fireEvent(slider(), 'valueChange', value + 4);
  fireEvent(slider(), 'slidingComplete', value + 4);
  expect(slider().props.value).toBe(value);
  touch(slider(), {}, ['slidingStart']);
  fireEvent(slider(), 'valueChange', value + 4);
  expect(slider().props.value).toBe(value + 4);
});
