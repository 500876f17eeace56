import { configure } from '@testing-library/react-native';
import { storageDevice } from '../standins/asyncStorage';

jest.mock('@react-native-async-storage/async-storage', () => require('../standins/asyncStorage'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pager-view', () => require('../standins/pagerView'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// A cold run compiles each screen as it is first opened.
configure({ asyncUtilTimeout: 60_000 });
beforeEach(() => storageDevice.reset());
