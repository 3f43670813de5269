import { reportable } from '@pleat/core/crashes';
import * as Sentry from '@sentry/react-native';
import type { Device } from './Device.ts';

/**
 * The SDK catches uncaught errors by itself, so the cleaning is done on its events. It comes before the step that
 * rewrites frames for source maps, which `beforeSend` would follow.
 */
const withoutContent: Parameters<typeof Sentry.addIntegration>[0] = {
  name: 'WithoutContent',
  preprocessEvent: (event, hint, client) => {
    const { name, message, stack = '' } = reportable(hint?.originalException, 'The app failed');
    const { mechanism } = event.exception?.values?.[0] ?? {};
    const frames = client.getOptions().stackParser(stack, 1);
    event.exception = { values: [{ type: name, value: message, mechanism, stacktrace: { frames } }] };
    // A thrown string or object is copied into these.
    delete event.message;
    delete event.extra;
  },
};

/** Without a DSN nothing starts and nothing is sent. A report holds an error's type, codes and stack, and nothing a member made. */
export const startCrashReports = (dsn: string | undefined): Device['reportError'] => {
  if (!dsn) return (error) => console.warn(error);
  Sentry.init({
    dsn,
    integrations: [withoutContent],
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    // Breadcrumbs record request addresses, which hold coordinates and the chat socket's token.
    maxBreadcrumbs: 0,
  });
  return (error, tags) => void Sentry.captureException(error, { tags });
};
