import { runCleanups } from '@retail/core/test/cleanup';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 15_000 });

// Cache expiry timers of unmounted queries must not keep the worker process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The app renders after real database I/O at times that no `act` scope can cover, so tests wait with `findBy`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// `returnFromBackground` calls the recorded listeners, which must be those of the current test.
beforeEach(() => void jest.mocked(AppState.addEventListener).mockClear());

afterEach(async () => {
  await cleanup();
  await runCleanups();
});
