require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// FlashList renders no row until it has measured its viewport, which Jest does not lay out.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
