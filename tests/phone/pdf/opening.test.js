import { act, fireEvent, screen } from '@testing-library/react-native';
import { SET } from '../../support/readerBooks';
import { launchApp } from '../support/app';
import { pdfDevice } from '../support/pdf';
import { shelveLibrary } from '../support/shelf';

const press = async (testID) => {
  const button = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(button));
};

test('while a volume loads slowly there is a spinner, and Back leaves the Reader', async () => {
  const finish = pdfDevice.stall('load');
  await shelveLibrary([SET]);
  await launchApp('/downloads');
  await press('read-set-1');
  expect(await screen.findByTestId('page-opening')).toBeOnTheScreen();

  await press('back');
  await act(finish);
  expect(pdfDevice.view).toBeNull();
  expect(screen.getByTestId('read-set-1')).toBeVisible();
});
