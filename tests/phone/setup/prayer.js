import { audioDevice } from '../standins/audio';
import { clockDevice } from '../standins/localization';
import { gpsDevice } from '../standins/location';
import { notificationDevice } from '../standins/notifications';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  ...require('../standins/localization'),
}));
jest.mock('expo-audio', () => require('../standins/audio'));
jest.mock('expo-location', () => require('../standins/location'));
jest.mock('expo-notifications', () => require('../standins/notifications'));
jest.mock('expo-sensors', () => require('../standins/sensors'));
// Which recordings a build has depends on what it could download.
jest.mock('../../../generated/voices', () => require('../standins/audio').audioDevice.recordings, {
  virtual: true,
});

beforeEach(() =>
  [audioDevice, clockDevice, gpsDevice, notificationDevice].forEach((device) => device.reset()),
);
