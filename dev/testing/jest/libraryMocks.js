// The mocks that the libraries publish for Jest.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock lacks the commands that drive Android's ripple.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ViewNativeComponent',
  ).default,
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));
