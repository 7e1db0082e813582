import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { clearTimers } from 'mobx-react-lite';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// react-native-sortables causes two warnings: it passes dependency arrays, and Jest's ScrollView has no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The app runs on real timers and real SQLite, so it also updates between a test's steps, outside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// The timer that disposes of unmounted observers would keep Jest running.
afterAll(clearTimers);

// A warning or an error fails its test. A test that expects one spies on the console.
const consoleMessages: string[] = [];
console.warn = console.error = (...values: unknown[]) => void consoleMessages.push(format(...values));
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
