import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { restartApp, seedRecords } from '../support/app';
import {
  pdfDevice,
  pdfLoaded,
  pinchTo,
  resizeView,
  scrollToPage,
  shownPage,
  tapPage,
} from '../support/pdf';
import { byId, expectPage, openPdf, press } from '../support/reader';

const HIDDEN = { includeHiddenElements: true };
const trimFrame = () => screen.getByTestId('page-trim', HIDDEN);
const trimStyle = () => StyleSheet.flatten(trimFrame().props.style);

function openScan(language, layout) {
  seedRecords({ 'bookLayout/scan': { mode: 'paged', zoom: 1, ...layout } });
  return openPdf('/read/scan-1', [
    { id: 'scan', language, volumes: [{ pageCount: 6 }] },
    { id: 'other', volumes: [{ pageCount: 2 }] },
  ]);
}

/** One touch that begins on an edge and moves by `dx`. Nothing answers from the native side yet. */
function touchEdge(side, dx = 0) {
  const { props } = screen.getByTestId(`edge-${side}`, HIDDEN);
  props.onResponderGrant({ nativeEvent: { pageX: 200, pageY: 400 } });
  props.onResponderRelease({ nativeEvent: { pageX: 200 + dx, pageY: 400 } });
}

const tapEdges = (...sides) => act(async () => sides.forEach((side) => touchEdge(side)));

test.each([
  ['ar', 'left', 'right'],
  ['en', 'right', 'left'],
])('in %s, each quick tap on the %s edge turns on, with no reload', async (language, on, back) => {
  await openScan(language);
  await tapEdges(back);
  await expectPage(1);
  await tapEdges(on, on, on, on, back);
  await expectPage(4);
  await tapEdges(on, on, on, on);
  await expectPage(6);
  expect(pdfDevice.loads).toBe(1);
  expect(screen.queryByText(/^Back to/)).toBeNull();
});

test('a swipe that begins on an edge turns as any swipe, and a tap there first closes a panel', async () => {
  await openScan('ar');
  await act(async () => touchEdge('left', 120));
  await expectPage(2);
  await act(async () => touchEdge('right', -120));
  await expectPage(1);
  await press('open-display');
  await tapEdges('left');
  expect(screen.queryByTestId('display-panel')).toBeNull();
  await expectPage(1);
});

test('a zoomed page can be dragged from its edges, and a tap on what is seen of one turns it', async () => {
  await openScan('ar', { trim: 10 });
  await pinchTo(2);
  expect(screen.queryByTestId('edge-left', HIDDEN)).toBeNull();
  await tapPage({ x: 0.2 });
  await expectPage(2);
  await tapPage({ x: 0.3 });
  expect([shownPage(), screen.queryByTestId('page-indicator')]).toEqual([2, null]);
});

test('a trim keeps the page, loads nothing, and is remembered for that book alone', async () => {
  await openScan('ar', { mode: 'scroll' });
  expect(screen.queryByTestId('edge-left', HIDDEN)).toBeNull();
  await scrollToPage(4);
  await tapPage({ x: 0.02 });
  await tapPage({ x: 0.02 });
  await press('open-display');
  await act(async () => fireEvent(byId('trim'), 'valueChange', 10));
  await resizeView({ width: 500, height: 800 });
  expect(trimStyle().marginHorizontal).toBe('-12.5%');
  await expectPage(4);
  await scrollToPage(5);
  expect(pdfDevice.loads).toBe(1);

  const drag = (dx, dy) =>
    act(async () => {
      const at = (pageX, pageY) => ({ nativeEvent: { touches: [{ pageX, pageY }] } });
      fireEvent(trimFrame(), 'touchStart', at(200, 400));
      fireEvent(trimFrame(), 'touchMove', at(200 + dx, 400 + dy));
      fireEvent(trimFrame(), 'touchEnd');
    });
  await drag(30, -200);
  expect(trimStyle().transform).toEqual([{ translateX: 0 }]);
  await drag(150, 4);
  expect(trimStyle().transform).toEqual([{ translateX: 50 }]);
  await scrollToPage(6);
  expect(trimStyle().transform).toEqual([{ translateX: -50 }]);
  await drag(25, 0);
  await scrollToPage(5);
  expect(trimStyle().transform).toEqual([{ translateX: 50 }]);
  expect(pdfDevice.loads).toBe(1);

  await restartApp('/read/scan-1');
  await pdfLoaded();
  expect(trimStyle().marginHorizontal).toBe('-12.5%');
  await resizeView({ width: 500, height: 800 });
  await scrollToPage(6);
  expect(trimStyle().transform).toEqual([{ translateX: -25 }]);
  await restartApp('/read/other-1');
  await pdfLoaded();
  expect(trimStyle().marginHorizontal).toBe('0%');
});
