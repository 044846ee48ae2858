import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../types';
import { scrubEvent } from './scrubEvent';

/** With a DSN, also reports unhandled errors and native crashes. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { captureError: () => {} };
  }
  init({
    dsn,
    beforeSend: scrubEvent,
    // Native crash reports bypass `beforeSend`, so nothing that can hold a
    // URL or screen content is collected in the first place.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    sendDefaultPii: false,
  });
  return {
    captureError(error, tags) {
      captureException(error, { tags });
    },
  };
}
