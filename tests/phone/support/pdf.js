// What a reader does to the native PDF view. Each gesture sends the touches that a phone would.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LINK_WAIT_MS } from '../../../src/components/pdf/native/gestureKeeper';
import { pdfDevice } from '../standins/reactNativePdf';

export { pdfDevice };

/** The page of the file that the native view shows. */
export const shownPage = () => pdfDevice.view?.shownPage;

const fire = (name, nativeEvent) =>
  fireEvent(screen.getByTestId('page-view', { includeHiddenElements: true }), name, {
    nativeEvent,
  });

/** Resolves once the document has loaded and the events of its loading have arrived. */
export async function pdfLoaded() {
  await waitFor(() => expect(pdfDevice.view?.pageCount).toBeGreaterThan(0));
  await act(async () => {});
}

export async function gesture({ fingers = 1, distance = 0 }, effect) {
  await pdfLoaded();
  const touches = Array.from({ length: fingers }, () => ({}));
  fire('touchStart', { pageX: 100, pageY: 300, touches });
  fire('touchMove', { pageX: 100 + distance, pageY: 300, touches });
  await act(async () => effect(pdfDevice.view));
}

export const scrollToPage = (page) => gesture({ distance: 200 }, (view) => view.scrollTo(page));

/** `direction` is the finger's: 'left' or 'right'. */
export const swipePage = (direction) => gesture({ distance: 200 }, (view) => view.swipe(direction));

export const pinchTo = (zoom) => gesture({ fingers: 2 }, (view) => view.zoomTo(zoom));

/** Resolves after the timer by which the app waits for a link, as timers fire in order. */
export async function tapPage(link) {
  await gesture({}, (view) => view.tap(link));
  await act(() => new Promise((resolve) => setTimeout(resolve, LINK_WAIT_MS)));
}

export const tapWebLink = (url) => tapPage({ url });

export const tapPageLink = (page) => tapPage({ page });

export async function rotatePhone() {
  await pdfLoaded();
  fire('layout', { layout: { x: 0, y: 0, width: 844, height: 390 } });
  await act(async () => pdfDevice.view.resize());
}

export async function returnFromAnotherScreen() {
  await pdfLoaded();
  await act(() => pdfDevice.view.reattach());
}
