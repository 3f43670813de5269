import { randomUUID } from 'node:crypto';
import { arrange } from '@pleat/core/canvas/layouts';
import { sendMessage } from '@pleat/server/messages/send';
import { addSamplePieces } from '../../dev/seed/fillAccount.ts';
import { seedTrip } from '../../dev/seed/trip.ts';
import { womenswear } from '../../dev/seed/womenswear.ts';
import { plainPhoto } from './apiClient.ts';
import type { TestMember, TestServer } from './testServer.ts';

/**
 * Gives a moderator who has outfits something to see behind every link of the app.
 * The answer holds the record for each link's `:id`, by the part of the path before it.
 */
export const furnishLinks = async (server: TestServer, member: TestMember): Promise<Record<string, string>> => {
  await seedTrip(server.context, member.user.id, undefined);
  const firstAt = async (path: string, owner = member) => (await owner.get(path)).body.items[0].id;

  const tryOnPhotoUrl = await member.uploadPhoto(await plainPhoto('#808080', 150, 200), 'tryon');
  await member.put(`/profile/${member.user.id}`, { tryOnPhotoUrl, updatedAt: new Date().toISOString() });
  await member.ai('tryon', { outfitId: await firstAt('/outfits') });

  const friend = await server.signIn();
  const items = arrange(await addSamplePieces(server.context, friend.user.id, womenswear.slice(0, 1)));
  // The sample trip plans the outfit of this name.
  const fields = { name: 'Saturday market', items, visibility: 'public', updatedAt: new Date().toISOString() };
  const look = (await friend.put(`/outfits/${randomUUID()}`, fields)).body;
  await seedTrip(server.context, friend.user.id, member.user.id);
  const sharedTrip = await firstAt('/trips', friend);
  await member.post(`/shared-trips/${sharedTrip}/accept`, {});
  const conversation = (await friend.post('/conversations', { memberId: member.user.id })).body;
  await sendMessage(server.context, friend.user.id, { conversationId: conversation.id, text: 'Hi', outfitId: look.id });
  const stranger = await server.signIn();
  await stranger.post('/reports', { targetType: 'outfit', targetId: look.id, reason: 'spam', details: '' });

  return {
    pieces: await firstAt('/pieces'),
    outfits: await firstAt('/outfits'),
    trips: await firstAt('/trips'),
    reports: await firstAt('/reports'),
    'try-ons': await firstAt('/try-ons'),
    explore: look.id,
    members: friend.user.id,
    messages: conversation.id,
    'shared-trips': sharedTrip,
  };
};
