import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfView from '../../../src/components/pdf/PdfView';
import { lockedPdf } from '../../support/pdfs';
import {
  gesture,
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

async function doubleTap(effect, distance) {
  await gesture({}, () => {});
  await gesture({ distance }, effect);
}

// The adapter tells gestures apart by their timing, which must not depend on this machine's speed.
let clock;
beforeEach(() => {
  clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
});
afterEach(() => clock.mockRestore());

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

  // Numbered from the end, page 10 is 391, so the last three seem to go nowhere or next door.
  test.each([9, 11, 390, 391, 392])('a link from 10 to %d does the same', async (page) => {
    const view = await open(layout);
    await tapPage({ page, linkFirst: !android && page % 2 === 1 });
    expect([shownPage(), view.pages()]).toEqual([page, [10, page]]);
    expect(view.onLinkJump.mock.calls).toEqual([[10]]);
    expect(view.onTap).not.toHaveBeenCalled();
  });

  test('a link to its own page leaves no step back', async () => {
    const view = await open(layout);
    await tapPageLink(10);
    expect([shownPage(), view.pages()]).toEqual([10, [10]]);
    expect(view.onLinkJump).not.toHaveBeenCalled();
  });

  test('a touch during a page turn, or a double tap that moves the page, is no link', async () => {
    const view = await open(layout);
    await gesture({ distance: 200 }, () => {});
    await gesture({}, (native) => native.scrollTo(11));
    wait(2000);
    await doubleTap((native) => native.scrollTo(12));
    expect([shownPage(), view.pages()]).toEqual([12, [10, 11, 12]]);
    expect(view.onLinkJump).not.toHaveBeenCalled();
  });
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
  await act(async () => pdfDevice.view.scrollTo(11));
  expect(view.pages()).toEqual([10, 11]);
});

test('zoom is reported as the reader sees it, and only when the reader changed it', async () => {
  const view = await open({ initialZoom: 2 });
  await act(async () => pdfDevice.view.zoomTo(2));
  await pinchTo(3);
  expect(view.onZoomChange.mock.calls).toEqual([[3]]);
});

test('a double tap zooms, with a drag too, and a link to a wider page does not', async () => {
  const view = await open();
  await doubleTap((native) => native.zoomTo(2.5));
  await doubleTap((native) => native.zoomTo(3), 200);
  await tapPageLink(50);
  await act(async () => pdfDevice.view.zoomTo(4));
  expect(view.onZoomChange.mock.calls).toEqual([[2.5], [3]]);
});

test('a rotation and a return keep the line, where the native view can', async () => {
  await open();
  pdfDevice.view.offset = 120;
  await rotatePhone();
  await returnFromAnotherScreen();
  expect([shownPage(), pdfDevice.view.offset]).toEqual([10, android ? 120 : 0]);
});

test('a jump outlasts a fling that is still running', async () => {
  const view = await open();
  await scrollToPage(20);
  await view.goToPage(300);
  // Android's fling runs on for seconds. Nothing in the source says that an iOS one does.
  for (let frame = 0; frame < (android ? 20 : 2); frame++) {
    wait(100);
    await act(async () => pdfDevice.view.scrollTo(21 + frame));
  }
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
  const view = mount({ localPath: `books/${catalog[0].volumes[0].sha256}.pdf` });
  await waitFor(() => expect(view.onError).toHaveBeenCalledWith(reason));
});

test('a file that is gone is reported as missing', async () => {
  const view = mount();
  await waitFor(() => expect(view.onError).toHaveBeenCalledWith('missing'));
});
