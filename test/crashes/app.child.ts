import { attempt } from 'es-toolkit';
import { ApiError } from '../../app/src/services/api/ApiError.ts';
import { startCrashReports } from '../../app/src/services/device/crashReports.ts';
import { withoutContent } from '../../app/src/services/sync/failures.ts';
import { content, failures } from './secrets.ts';

// React Native hands each uncaught error to whoever has registered here.
let onUncaught = (_error: unknown, _isFatal: boolean) => {};
globalThis.ErrorUtils = { getGlobalHandler: () => onUncaught, setGlobalHandler: (handler) => (onUncaught = handler) };

const reportError = startCrashReports(process.env.SENTRY_DSN);
console.info(content);
for (const fail of failures) reportError(attempt(fail)[0], { during: 'render' });
reportError(withoutContent(new ApiError(422, 'invalid', content, { content })), { area: 'sync' });
onUncaught(new RangeError(content), true);
