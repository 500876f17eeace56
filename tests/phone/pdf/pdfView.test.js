import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import PdfView from '../../../src/components/pdf/PdfView';
import { PAPERS } from '../../../src/theme/papers';
import { lockedPdf } from '../../support/pdfs';
import {
  pdfDevice,
  pdfLoaded,
  pinchTo,
  returnFromAnotherScreen,
  rotatePhone,
  scrollToPage,
  shownPage,
  swipePage,
  tapPage,
  tapPageLink,
  tapWebLink,
} from '../support/pdf';
import { shelveLibrary } from '../support/shelf';

const CALLBACKS = 'onLoad onPageChange onZoomChange onTap onWebLink onLinkJump onError'.split(' ');

const android = Platform.OS === 'android';

function mount(options) {
  const props = {
    ref: createRef(),
    localPath: 'books/book.pdf',
    initialPage: 10,
    mode: 'scroll',
    paper: 'white',
    ...Object.fromEntries(CALLBACKS.map((name) => [name, jest.fn()])),
    ...options,
  };
  render(<PdfView {...props} />);
  return {
    ...props,
    pages: () => props.onPageChange.mock.calls.flat(),
    goToPage: (page) => act(async () => props.ref.current.goToPage(page)),
    update: (changes) => screen.rerender(<PdfView {...props} {...changes} />),
  };
}

async function open(options, document) {
  pdfDevice.document = { pageCount: 400, ...document };
  const view = mount(options);
  await pdfLoaded();
  return view;
}

// On iOS a page is held for a time, which must not depend on this machine's speed.
let clock;
beforeEach(() => {
  clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
});
afterEach(() => clock.mockRestore());

const spinner = () => screen.queryByTestId('page-opening');

const wait = (ms) => clock.mockReturnValue(Date.now() + ms);

describe.each([
  { mode: 'scroll', rtl: false },
  { mode: 'scroll', rtl: true },
  { mode: 'paged', rtl: false },
  { mode: 'paged', rtl: true },
])('in $mode mode, right to left: $rtl', (layout) => {
  test.each([
    [1, 1],
    [237, 237],
    [400, 400],
    [9999, 400],
    [NaN, 1],
  ])('asked to open at %d, it shows and reports only %d', async (initialPage, page) => {
    const view = await open({ ...layout, initialPage });
    expect([shownPage(), view.pages()]).toEqual([page, [page]]);
  });

  test('turns, jumps and papers never reload the file', async () => {
    const view = await open(layout);
    await scrollToPage(11);
    view.update({ initialPage: 11, initialZoom: 2, paper: 'night', onTap: () => {} });
    await view.goToPage(300);
    await view.goToPage(401);
    expect([shownPage(), view.pages(), pdfDevice.loads]).toEqual([400, [10, 11, 300, 400], 1]);
  });

  test('a rotation and a second load keep the page, and announce nothing', async () => {
    const view = await open(layout);
    await scrollToPage(50);
    await rotatePhone();
    expect(shownPage()).toBe(50);
    await scrollToPage(51);
    await returnFromAnotherScreen();
    expect([shownPage(), view.pages()]).toEqual([51, [10, 50, 51]]);
    expect(view.onLoad).toHaveBeenCalledTimes(1);
  });

  test('a jump made before the file has loaded is kept', async () => {
    pdfDevice.document = { pageCount: 400 };
    const view = mount(layout);
    await view.goToPage(77);
    await pdfLoaded();
    expect([shownPage(), view.pages()]).toEqual([77, [77]]);
  });

  test('a link lands on its page and tells where it came from', async () => {
    const view = await open(layout);
    await scrollToPage(20);
    await tapPageLink(120);
    expect([shownPage(), view.pages()]).toEqual([120, [10, 20, 120]]);
    expect(view.onLinkJump.mock.calls).toEqual([[20]]);
    expect(view.onTap).not.toHaveBeenCalled();
  });

  test.each([9, 11, 391])(
    'a link from 10 to %d does the same, just after a scroll',
    async (page) => {
      const view = await open(layout);
      await scrollToPage(10);
      await tapPage({ page, jumpFirst: !android && page !== 11 });
      expect([shownPage(), view.pages()]).toEqual([page, [10, page]]);
      expect(view.onLinkJump.mock.calls).toEqual([[10]]);
      expect(view.onTap).not.toHaveBeenCalled();
    },
  );

  test('a link to its own page leaves no step back', async () => {
    const view = await open(layout);
    await tapPageLink(10);
    expect([shownPage(), view.pages()]).toEqual([10, [10]]);
    expect(view.onLinkJump).not.toHaveBeenCalled();
  });

  test('a page that turns just after a tap is no link', async () => {
    const view = await open(layout);
    await tapPage();
    await act(async () => pdfDevice.view.show(11));
    expect([shownPage(), view.pages()]).toEqual([11, [10, 11]]);
    expect(view.onLinkJump).not.toHaveBeenCalled();
  });

  test.each(['load', 'draw'])('closed during a slow %s, it says no more', async (step) => {
    const finish = pdfDevice.stall(step);
    pdfDevice.document = { pageCount: 400 };
    const closed = mount(layout);
    await act(async () => {});
    screen.unmount();
    for (const name of CALLBACKS) closed[name].mockClear();
    const next = mount({ ...layout, initialPage: 30 });
    await act(finish);
    expect(CALLBACKS.filter((name) => closed[name].mock.calls.length > 0)).toEqual([]);
    expect([shownPage(), next.pages(), spinner()]).toEqual([30, [30], null]);
  });
});

test.each(Object.keys(PAPERS))('until a page shows, a spinner turns on %s paper', async (paper) => {
  const [load, draw] = ['load', 'draw'].map((step) => pdfDevice.stall(step));
  pdfDevice.document = { pageCount: 400 };
  const view = mount({ paper });
  await act(async () => {});
  expect(spinner()).toHaveStyle({ backgroundColor: PAPERS[paper].color });
  expect(screen.UNSAFE_getByType(ActivityIndicator).props.color).toBe(PAPERS[paper].ink);
  expect(view.pages()).toEqual([]);
  await act(load);
  // Only Android tells when it has drawn.
  expect(Boolean(spinner())).toBe(android);
  await act(draw);
  expect([spinner(), view.pages()]).toEqual([null, [10]]);
});

test.each([
  [true, 11],
  [false, 9],
])('page by page, right to left: %s, a swipe right from 10 gives %d', async (rtl, page) => {
  const view = await open({ mode: 'paged', rtl });
  await swipePage('right');
  expect([shownPage(), view.pages()]).toEqual([page, [10, page]]);
});

test('a page turned with no touch, as by a screen reader, counts once the view has settled', async () => {
  const view = await open();
  wait(2000);
  await act(async () => pdfDevice.view.show(11));
  expect(view.pages()).toEqual([10, 11]);
});

test('zoom is reported as the reader sees it, without the bounce at its limits', async () => {
  const view = await open({ initialZoom: 2 });
  await pinchTo(3);
  await pinchTo(0.9);
  expect(view.onZoomChange.mock.calls).toEqual([[3], [1]]);
});

test('a tap tells where in the view it landed, after a rotation too', async () => {
  const view = await open();
  await tapPage({ x: 0.25, y: 0.5 });
  await rotatePhone();
  await tapPage({ x: 1, y: 0.125 });
  expect(view.onTap.mock.calls.flat()).toEqual([
    { x: 0.25, y: 0.5 },
    { x: 1, y: 0.125 },
  ]);
});

test('a rotation and a return keep the line, where the native view can', async () => {
  await open();
  pdfDevice.view.offset = 120;
  await rotatePhone();
  await returnFromAnotherScreen();
  expect([shownPage(), pdfDevice.view.offset]).toEqual([10, android ? 120 : 0]);
});

test('pages that a fling passed just before a jump are not announced after it', async () => {
  const view = await open();
  await scrollToPage(20);
  await act(async () => {
    pdfDevice.view.show(21);
    pdfDevice.view.show(22);
    view.ref.current.goToPage(300);
  });
  expect([shownPage(), view.pages()]).toEqual([300, [10, 20, 300]]);
});

test('taps and web links are passed on, and other links are not', async () => {
  const view = await open();
  await tapPage();
  for (const url of ['javascript:alert(1)', 'file:///a', 'HTTPS://example.org/a']) {
    await tapWebLink(url);
  }
  expect(view.onTap).toHaveBeenCalledTimes(1);
  expect(view.onWebLink.mock.calls).toEqual([['HTTPS://example.org/a']]);
});

test.each([
  [
    [
      { title: 'One', pageIdx: '0', children: [{ title: 'Inner', pageIdx: 4, children: [] }] },
      { title: 'No page', pageIdx: '9223372036854775807', children: [{ title: 'B', pageIdx: 9 }] },
      { title: 'Elsewhere', pageIdx: -1, children: [] },
    ],
    [
      { title: 'One', page: 1, level: 1 },
      { title: 'Inner', page: 5, level: 2 },
      { title: 'B', page: 10, level: 1 },
    ],
  ],
  ['[{"title": "cut sho', []],
])('the outline is flattened to the entries that have a page (%#)', async (tree, outline) => {
  const view = await open({}, { outline: tree });
  expect(view.onLoad).toHaveBeenCalledWith({ pageCount: 400, outline });
});

test('night paper inverts from the first frame, by the means that the platform has', async () => {
  await open({ paper: 'night' });
  const styles = screen.UNSAFE_root.findAll(({ type }) => type === 'View').map(({ props }) =>
    StyleSheet.flatten(props.style),
  );
  const inverting =
    Platform.OS === 'ios' ? { mixBlendMode: 'difference' } : { filter: [{ invert: 1 }] };
  expect(styles).toContainEqual(expect.objectContaining(inverting));
});

test.each([
  ['damaged', () => Buffer.from('<html>Sign in to the Wi-Fi</html>')],
  ['password', lockedPdf],
])('a file that cannot be opened is reported: %s', async (reason, makePdf) => {
  const { catalog } = await shelveLibrary([
    { id: 'book', volumes: [{ pageCount: 2, pdf: await makePdf() }] },
  ]);
  const localPath = `books/${catalog[0].volumes[0].sha256}.pdf`;
  const view = mount({ localPath, mode: 'paged', rtl: true });
  await waitFor(() => expect(view.onError).toHaveBeenCalledWith(reason));
  expect(spinner()).toBeNull();
});

test('a file that is gone is reported as missing', async () => {
  const view = mount();
  await waitFor(() => expect(view.onError).toHaveBeenCalledWith('missing'));
});
