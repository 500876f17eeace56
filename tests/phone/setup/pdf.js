jest.mock('react-native-pdf', () => require('../standins/reactNativePdf'));

beforeEach(() => require('../standins/reactNativePdf').pdfDevice.reset());
