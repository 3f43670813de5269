import { lt } from 'drizzle-orm';
import type { Feature } from '../feature.ts';
import { authRoutes } from './routes.ts';
import { loginCodes, sessions } from './tables.ts';

export const authFeature: Feature = {
  routes: authRoutes,
  jobs: {
    forgetExpiredSignIns: async ({ db }) => {
      await db.delete(loginCodes).where(lt(loginCodes.expiresAt, new Date()));
      await db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
    },
  },
  cron: { forgetExpiredSignIns: '20 * * * *' },
};
