import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { shelveLibrary } from '../support/shelf';

test('a volume downloads beside one that is on the shelf', async () => {
  const index = { version: 1, labels: [], contents: [], pages: [] };
  const volumes = [{ pageCount: 2 }, { pageCount: 3, index }];
  await shelveLibrary([{ id: 'set', volumes }], { only: ['set-1'] });
  await launchApp('/book/set');
  fireEvent.press(await screen.findByTestId('download-set-2'));
  expect(await screen.findByTestId('read-set-2')).toBeOnTheScreen();
  expect(screen.getByTestId('read-set-1')).toBeOnTheScreen();
});
