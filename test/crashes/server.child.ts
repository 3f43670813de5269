import { sql } from 'drizzle-orm';
import { addJob } from '@pleat/server/jobs/addJob';
import { serve } from '@pleat/server/serve';
import { readSettings } from '@pleat/server/settings';
import { content, failures, secrets } from './secrets.ts';

const failingQuery = ({ db }) => db.execute(sql`select ${content}::uuid`);

// A real process of the server that fails in requests, then in a job, and then outside both.
let app;
const faulty = {
  routes: (scope, context) => {
    app = scope;
    app.post('/fail/:index/:image', { config: { access: 'public' } }, async ({ params }) => {
      failures[params.index]?.();
      await failingQuery(context);
    });
    app.post('/job', { config: { access: 'public' } }, () =>
      addJob(context.db, 'fail', { content }, { maxAttempts: 1 }),
    );
  },
  jobs: {
    fail: (context) =>
      failingQuery(context).catch((error) => {
        setTimeout(() => Promise.reject(error));
        throw error;
      }),
  },
};
await serve(readSettings(process.env), [faulty]);

const post = (path: string) =>
  fetch(`${app.listeningOrigin}${path}?token=${secrets.token}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${secrets.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ content }),
  });
for (const index of [...failures.keys(), 0, 'query']) await post(`/fail/${index}/${secrets.tryOnImage}`);
await post('/job');
