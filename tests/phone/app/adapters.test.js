import { fireEvent, render, screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Dialog from '../../../src/components/Dialog';
import Slider from '../../../src/components/Slider';
import { fetch } from '../../../src/services/fetch';
import { watchNetwork } from '../../../src/services/network';
import { network } from '../standins/netInfo';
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
