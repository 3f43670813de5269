import { once } from 'node:events';
import { fillAccount } from '../../dev/seed/fillAccount.ts';
import { serveOnLoopback } from '../../dev/server/loopback.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ sampleWeather: true });

/** `GET /<address>` gives the code that was last mailed there. */
const codes = await serveOnLoopback(async (request, response) =>
  response.end(await server.mailbox.codeFor(request.url.slice(1))),
);

// The platforms run side by side, and one's code would cancel the other's.
const accountFor = async (platform: string) => {
  const member = await server.signIn({ email: `${platform}@pleat.test` });
  const [piece] = await fillAccount(server.context, member.user.id, 'womenswear');
  const [outfit] = (await member.get('/outfits')).body.items;
  return { email: member.user.email, pieceId: piece.id, outfitId: outfit.id };
};

const [ios, android] = await Promise.all(['ios', 'android'].map(accountFor));
process.send({ apiUrl: server.url, codesUrl: codes.url, ios, android });

await once(process, 'disconnect');
await Promise.all([server.stop(), codes.stop()]);
