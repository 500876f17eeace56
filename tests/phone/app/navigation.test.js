import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';

test('a link opens its screen before onboarding', async () => {
  await launchApp('/settings');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
