import { shareDevice } from '../standins/sharing';

jest.mock('expo-sharing', () => require('../standins/sharing').sharing);
jest.mock('expo-clipboard', () => require('../standins/sharing').clipboard);
jest.mock('expo-document-picker', () => require('../standins/sharing').documentPicker);

beforeEach(() => shareDevice.reset());
