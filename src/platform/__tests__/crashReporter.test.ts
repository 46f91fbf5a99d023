import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

afterEach(() => {
  global.__DEV__ = true;
});

test.each([
  ['a release build with a DSN', false, DSN, true],
  ['a release build without a DSN', false, '', false],
  ['a debug build', true, DSN, false],
])('%s sets enabled accordingly', (_description, isDebug, dsn, enabled) => {
  global.__DEV__ = isDebug;

  createCrashReporter(dsn);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({ enabled });
});

test('reports have no breadcrumbs or personal data', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('an error is captured', () => {
  const error = new Error('Failure.');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
