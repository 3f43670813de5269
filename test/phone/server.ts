import { once } from 'node:events';
import { sendMessage } from '@pleat/server/messages/send';
import { fillAccount } from '../../dev/seed/fillAccount.ts';
import { seedTrip } from '../../dev/seed/trip.ts';
import { serveOnLoopback } from '../../dev/server/loopback.ts';
import { plainPhoto } from '../support/apiClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { tripClient } from '../support/tripClient.ts';

const server = await startTestServer({ sampleWeather: true });

/** `GET /<address>` gives the code that was last mailed there. */
const codes = await serveOnLoopback(async (request, response) =>
  response.end(await server.mailbox.codeFor(request.url.slice(1))),
);

// A moderator can open every screen.
const member = await server.signIn({ role: 'moderator' });
const [piece] = await fillAccount(server.context, member.user.id, 'womenswear');
await seedTrip(server.context, member.user.id, undefined);
const firstAt = async (path: string) => (await member.get(path)).body.items[0].id;

const tryOnPhotoUrl = await member.uploadPhoto(await plainPhoto('#808080', 150, 200), 'tryon');
await member.put(`/profile/${member.user.id}`, { tryOnPhotoUrl, updatedAt: new Date().toISOString() });
await member.ai('tryon', { outfitId: await firstAt('/outfits') });

const friend = await tripClient(server);
const look = await friend.saveOutfit([friend.piece], { visibility: 'public' });
await friend.put(`${friend.path}/companions/${member.user.id}`, {});
await member.post(`/shared-trips/${friend.trip.id}/accept`, {});
const conversation = (await friend.post('/conversations', { memberId: member.user.id })).body;
await sendMessage(server.context, friend.user.id, { conversationId: conversation.id, text: 'Hi', outfitId: look.id });
const stranger = await server.signIn();
await stranger.post('/reports', { targetType: 'outfit', targetId: look.id, reason: 'spam', details: '' });

/** The record behind each link's `:id`, by the part of the path before it. */
const ids = {
  pieces: piece.id,
  outfits: await firstAt('/outfits'),
  trips: await firstAt('/trips'),
  reports: await firstAt('/reports'),
  'try-ons': await firstAt('/try-ons'),
  explore: look.id,
  members: friend.user.id,
  messages: conversation.id,
  'shared-trips': friend.trip.id,
};
process.send({ apiUrl: server.url, codesUrl: codes.url, email: member.user.email, ids });

await once(process, 'disconnect');
await Promise.all([server.stop(), codes.stop()]);
