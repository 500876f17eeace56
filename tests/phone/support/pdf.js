// What a reader does to the native PDF view. Each gesture sends the touches that a phone would.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pdfDevice } from '../standins/reactNativePdf';

export { pdfDevice };

/** The page of the file that the native view shows. */
export const shownPage = () => pdfDevice.view?.shownPage;

const fire = (name, nativeEvent, testID = 'page-view') =>
  fireEvent(screen.getByTestId(testID, { includeHiddenElements: true }), name, {
    nativeEvent,
  });

/** Resolves once the document has loaded and the events of its loading have arrived. */
export async function pdfLoaded() {
  await waitFor(() => expect(pdfDevice.view?.pageCount).toBeGreaterThan(0));
  await act(async () => {});
}

export async function gesture(effect) {
  await pdfLoaded();
  fire('touchStart', {});
  await act(async () => effect(pdfDevice.view));
}

export const scrollToPage = (page) => gesture((view) => view.show(page));

/** `direction` is the finger's: 'left' or 'right'. */
export const swipePage = (direction) => gesture((view) => view.swipe(direction));

export const pinchTo = (zoom) => gesture((view) => view.zoomTo(zoom));

/** `spot` is `{ x, y }` in fractions of the view, or a link's `{ page }` or `{ url }`. */
export const tapPage = (spot) => gesture((view) => view.tap(spot));

export const tapWebLink = (url) => tapPage({ url });

export const tapPageLink = (page) => tapPage({ page });

export async function resizeView(size) {
  await pdfLoaded();
  fire('layout', { layout: { x: 0, y: 0, ...size } }, 'page-trim');
  await act(async () => pdfDevice.view.resize(size));
}

export const rotatePhone = () => resizeView({ width: 844, height: 390 });

export async function returnFromAnotherScreen() {
  await pdfLoaded();
  await act(() => pdfDevice.view.reattach());
}
