import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launchApp } from './app';
import { pdfLoaded, shownPage } from './pdf';
import { shelveLibrary } from './shelf';

export const byId = (testID) => screen.getByTestId(testID);

/** Presses elements, or those with the given test ids, one after another. */
export async function press(...targets) {
  for (const target of targets) {
    const element = typeof target === 'string' ? await screen.findByTestId(target) : target;
    await act(async () => fireEvent.press(element));
  }
}

/** Launches the app on a link to a PDF, with `books` on the shelf as `shelveLibrary` puts them. */
export async function openPdf(link, books, options) {
  const server = await shelveLibrary(books, options);
  await launchApp(link);
  await pdfLoaded();
  return server;
}

export async function typePage(text) {
  fireEvent.changeText(byId('page-field'), text);
  await act(async () => fireEvent(byId('page-field'), 'submitEditing'));
}

export const expectIndicator = (page, rest = '') =>
  expect(byId('page-indicator')).toHaveTextContent(new RegExp(`^${page} / \\d+${rest}`));

/** The indicator and the native view must agree. */
export const expectPage = (page, rest) =>
  waitFor(() => {
    expectIndicator(page, rest);
    expect(shownPage()).toBe(page);
  });

/** Gives a function that presses Android's back button, which the newest listener hears first. */
export function followBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}
