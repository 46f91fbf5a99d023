import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../services/crashReporter';

/** Sentry stays off in a debug build and without a `dsn`. */
export function createCrashReporter(dsn: string): CrashReporter {
  // Breadcrumbs record taps, requests and console text, which can hold trainer codes.
  Sentry.init({ dsn, enabled: !__DEV__ && dsn !== '', sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { reportError: error => void Sentry.captureException(error) };
}
