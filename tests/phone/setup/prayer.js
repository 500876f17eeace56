import { clockDevice } from '../standins/localization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  ...require('../standins/localization'),
}));

beforeEach(() => clockDevice.reset());
