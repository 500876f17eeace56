import { fireEvent, render, screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Dialog from '../../../src/components/Dialog';
import Slider from '../../../src/components/Slider';
import { fetch } from '../../../src/services/fetch';
import { pickFile } from '../../../src/services/filePicker';
import { watchNetwork } from '../../../src/services/network';
import { readPosition } from '../../../src/services/position';
import { shareJsonFile } from '../../../src/services/sharing';
import { disk } from '../standins/fileSystem';
import { gpsDevice } from '../standins/location';
import { network } from '../standins/netInfo';
import { shareDevice } from '../standins/sharing';
import { serveBackend } from '../support/backend';
import { followAppState } from '../support/prayer';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

test('a request that must not be cached says so in a header', async () => {
  const { url } = await serveBackend(({ headers }, answer) =>
    answer.setHeader('Asked', `${headers.range}; ${headers['cache-control']}`).end(),
  );
  const { signal } = new AbortController();
  const response = await fetch(url, { cache: 'no-store', headers: { Range: 'bytes=0-9' }, signal });
  expect(response.headers.get('asked')).toBe('bytes=0-9; no-cache, no-store');
});

test('a body that broke before its first read can still be aborted', async () => {
  let socket;
  const { url } = await serveBackend((request, answer) => {
    socket = request.socket;
    answer.writeHead(200, { 'Content-Length': 10 }).flushHeaders();
  });
  const request = new AbortController();
  const response = await fetch(url, { signal: request.signal });
  // The socket closes only once the other side has seen the end.
  await once(socket.end(), 'close');
  await new Promise(setImmediate);

  const read = response.body.getReader().read();
  request.abort();
  await expect(read).rejects.toThrow(/aborted/);
});

test('a network that changed in the background is noticed on the return', async () => {
  const moveApp = followAppState();
  const onChange = jest.fn();
  const stop = watchNetwork(onChange);
  await moveApp('background');
  network.type = 'cellular';
  await moveApp('active');
  stop();
  expect(onChange).toHaveBeenLastCalledWith({ online: true, metered: true });
});

describe('a phone that cannot find its place from the network', () => {
  const point = { lat: 32, lon: 44.3 };
  beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(gpsDevice, { position: point, hasNetworkProvider: false });
  });
  afterEach(() => jest.useRealTimers());

  test.each([true, false])('is located, after an answer of %s a minute later', async (answer) => {
    gpsDevice.answerOffer = () => new Promise((resolve) => setTimeout(resolve, 60_000, answer));
    const reading = readPosition({ mayAsk: true });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await reading).toEqual({ point, errorKm: 0.02 });
  });

  test('is located without a question when the user did not ask', async () => {
    Object.assign(gpsDevice, { permission: 'granted', answerOffer: jest.fn() });
    expect(await readPosition({ mayAsk: false })).toEqual({ point, errorKm: 0.02 });
    expect(gpsDevice.answerOffer).not.toHaveBeenCalled();
  });

  test('gives up after half a minute without a fix', async () => {
    gpsDevice.position = null;
    const reading = readPosition({ mayAsk: true });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await reading).toEqual({ failure: 'unavailable' });
  });
});

test('a picked file is read where it is, and no file is left but the user’s own', async () => {
  shareDevice.pick = 'text';
  const read = async (file) => [disk.names().length, await file.text()];
  expect(await pickFile(read)).toEqual([1, 'text']);
  expect(disk.names()).toEqual(Platform.OS === 'android' ? ['cache/own.json'] : []);
});

test('a second tap while the picker or the share sheet is opening is no failure', async () => {
  shareDevice.pick = 'text';
  const pick = () => pickFile((file) => file.text());
  expect(await Promise.all([pick(), pick()])).toEqual(['text', null]);
  await Promise.all([shareJsonFile('a.json', '{}'), shareJsonFile('a.json', '{}')]);
  expect(shareDevice.sharedFiles[0]).toMatchObject({ name: 'a.json', text: '{}' });
});

testOnIos('VoiceOver names a slider, and steps it within its range', () => {
  const onCommit = jest.fn();
  const props = { label: 'Page', value: 9, valueText: '9 of 9', min: 1, max: 9 };
  render(<Slider {...props} onChange={() => {}} onCommit={onCommit} />);
  const slider = screen.getByRole('adjustable', { name: 'Page', value: { text: '9 of 9' } });
  for (const actionName of ['decrement', 'increment']) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(onCommit.mock.calls).toEqual([[8], [9]]);
});

test('a dialog stays below the status bar', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <Dialog title="Time zone" />
    </SafeAreaInsetsContext>,
  );
  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.style).toContainEqual(
    expect.objectContaining({ paddingTop: 59 }),
  );
});
