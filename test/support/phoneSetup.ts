// Native modules are replaced by their makers' mocks, where they publish one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Circle: 'Circle',
  Group: 'Group',
  Path: 'Path',
}));
jest.mock('expo-crypto', () => require('node:crypto'));

// React Native provides this from a native module.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

// Hermes lacks these, so neither the app nor its libraries may rely on them.
for (const name of ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale', 'Segmenter'])
  delete Intl[name];
