// Only third-party native modules are mocked here, with the libraries' own mocks where they have them.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('@react-native-clipboard/clipboard', () =>
    require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => undefined), ImpactFeedbackStyle: {} }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// React Native's preset reports a font scale of 2, which would select the layouts for large text.
const { Dimensions } = require('react-native');
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
