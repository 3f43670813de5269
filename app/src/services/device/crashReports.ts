import * as Sentry from '@sentry/react-native';
import type { Device } from './Device.ts';

/** Without a DSN nothing starts and nothing is sent. A report holds the error and its stack, and nothing a member made. */
export const startCrashReports = (dsn: string | undefined): Device['reportError'] => {
  if (!dsn) return (error) => console.warn(error);
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    // Breadcrumbs record request addresses, which hold coordinates and the chat socket's token.
    maxBreadcrumbs: 0,
  });
  return (error, tags) => void Sentry.captureException(error, { tags });
};
