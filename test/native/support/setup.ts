import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';

// The preset's mocks of these skip the conversion of `aria-*` props to native props.
jest.unmock('react-native/Libraries/Components/ActivityIndicator/ActivityIndicator');
jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Components/View/ViewNativeComponent');
jest.unmock('react-native/Libraries/Text/Text');

// React Query's five-minute garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** From react-native-modal, in development builds only. */
const KNOWN_WARNING = 'InteractionManager has been deprecated';

let consoleMessages: string[] = [];

// NativeWind reports a remount with console.log.
for (const method of ['error', 'warn', 'log'] as const) {
  jest
    .spyOn(console, method)
    .mockImplementation((...args) => consoleMessages.push(format(...args)));
}

beforeEach(() => {
  // File operations are real, so their state updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const messages = consoleMessages.filter(message => !message.startsWith(KNOWN_WARNING));
  consoleMessages = [];
  expect(messages).toEqual([]);
});
