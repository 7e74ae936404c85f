jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);

// The router's test library asks for this mock, which is too thin for swipeable rows.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);

// The device, and nothing else: `launchApp` fills both in.
jest.mock('@/startup/device', () => ({ device: {} }));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn();
  return { getLocales, useLocales: getLocales };
});
