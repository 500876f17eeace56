import { disk } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { systemTransfers } from '../standins/systemTransfer';
import { closeServers } from '../support/backend';

jest.mock('expo-file-system', () => {
  const standIn = require('../standins/fileSystem');
  standIn.File.createDownloadTask = require('../standins/systemTransfer').createDownloadTask;
  return standIn;
});
jest.mock('expo-file-system/legacy', () => require('../standins/fileSystem').legacy);
jest.mock('react-native-blob-util', () => require('../standins/blobUtil'));
jest.mock('@react-native-community/netinfo', () => require('../standins/netInfo'));
jest.mock('expo/fetch', () => require('../standins/expoFetch'));
jest.mock('expo-keep-awake', () => require('../standins/keepAwake'));

beforeEach(() => {
  disk.mount();
  systemTransfers.reset();
  network.type = 'wifi';
});

afterEach(async () => {
  await closeServers();
  disk.unmount();
});
