// Loaded before the timers are faked: a subclass of Jest's fake Date loses its UTC methods.
import '@date-fns/utc/date/mini';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// react-native-draggable-flatlist still calls InteractionManager. Other warnings pass through.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default(key, message) {
      if (key !== 'interaction-manager-deprecated') warnOnce(key, message);
    },
  };
});

jest.useFakeTimers();

configure({ asyncUtilTimeout: 15_000 });
