import { Vibration } from 'react-native';
import { motor } from '../standins/haptics';

jest.mock('expo-haptics', () => require('../standins/haptics'));

// Jest lays nothing out, so the list is told its size, and that each row is 100 pt tall.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

beforeEach(() => {
  motor.reset();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => motor.pulses.push('strong'));
});
