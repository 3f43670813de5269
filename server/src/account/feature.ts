import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { idParams } from '../http/schemas.ts';
import { forgetEndedSessions } from './deletion/endedSessions.ts';
import { eraseClosedAccounts } from './deletion/erase.ts';
import { discardIdleImports } from './import/imports.ts';
import { removeParts } from './import/parts.ts';
import { advanceImport } from './import/steps.ts';
import { accountRoutes } from './routes.ts';

const storedZip = idParams.extend({ parts: z.int() });

export const accountFeature: Feature = {
  routes: accountRoutes,
  jobs: {
    advanceImport: (context, payload) => advanceImport(context, idParams.parse(payload).id),
    removeImportParts: ({ mediaStore }, payload) => removeParts(mediaStore, storedZip.parse(payload)),
    discardIdleImports: ({ db }) => discardIdleImports(db),
    eraseClosedAccounts,
    forgetEndedSessions: ({ db }) => forgetEndedSessions(db),
  },
  cron: { eraseClosedAccounts: '10 * * * *', discardIdleImports: '25 * * * *', forgetEndedSessions: '35 * * * *' },
};
