import { once } from 'node:events';
import { fillAccount } from '../../dev/seed/fillAccount.ts';
import { serveOnLoopback } from '../../dev/server/loopback.ts';
import { furnishLinks } from '../support/linkedRecords.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ sampleWeather: true });

/** `GET /<address>` gives the code that was last mailed there. */
const codes = await serveOnLoopback(async (request, response) =>
  response.end(await server.mailbox.codeFor(request.url.slice(1))),
);

// A moderator can open every screen.
const member = await server.signIn({ role: 'moderator' });
await fillAccount(server.context, member.user.id, 'womenswear');
const ids = await furnishLinks(server, member);
process.send({ apiUrl: server.url, codesUrl: codes.url, email: member.user.email, ids });

await once(process, 'disconnect');
await Promise.all([server.stop(), codes.stop()]);
