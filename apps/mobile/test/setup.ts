import { format } from 'node:util';
import { AppState } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Remove each entry when its library stops causing it: react-native-modal, and Gesture Handler's swipeable.
const LIBRARY_WARNING_PATTERN =
  /InteractionManager has been deprecated|Dependencies should only be used on the web/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(format(...values))) printWarning(...values);
};

let consoleErrors: string[] = [];

beforeEach(() => {
  AppState.currentState = 'active';
  consoleErrors = [];
  // A test that expects an error replaces this with `jest.spyOn(console, 'error').mockImplementation()`.
  console.error = (...values) => consoleErrors.push(format(...values));
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`Unexpected console.error:\n\n${consoleErrors.join('\n\n')}`);
});
