import { sendMessage } from '@pleat/server/messages/send';
import { seedTrip } from '../../dev/seed/trip.ts';
import { plainPhoto } from './apiClient.ts';
import type { TestMember, TestServer } from './testServer.ts';
import { tripClient } from './tripClient.ts';

/**
 * Gives a moderator who has outfits something to see behind every link of the app.
 * The answer holds the record for each link's `:id`, by the part of the path before it.
 */
export const furnishLinks = async (server: TestServer, member: TestMember): Promise<Record<string, string>> => {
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

  return {
    pieces: await firstAt('/pieces'),
    outfits: await firstAt('/outfits'),
    trips: await firstAt('/trips'),
    reports: await firstAt('/reports'),
    'try-ons': await firstAt('/try-ons'),
    explore: look.id,
    members: friend.user.id,
    messages: conversation.id,
    'shared-trips': friend.trip.id,
  };
};
