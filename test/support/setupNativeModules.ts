/** Replaces the native side of the UI libraries. App services are passed in as fakes instead. */
import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React Navigation uses the deprecated InteractionManager when the version is the preset's 1000.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no row until it has a measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React reports an invalid prop, a duplicate key or an update outside act() only on the console.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
});
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
