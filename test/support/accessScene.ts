import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { mediaIdOf } from '@pleat/core/api/media';
import { aiSessions } from '@pleat/server/ai/tables';
import { users } from '@pleat/server/auth/tables';
import { sendMessage } from '@pleat/server/messages/send';
import { chatThreads, chatTurns } from '@pleat/server/stylistChat/tables';
import { tryOns } from '@pleat/server/tryon/tables';
import { directChat } from './chatMembers.ts';
import { author } from './community.ts';
import type { TestServer } from './testServer.ts';
import { itemsOf } from './wardrobe.ts';

/** A member with one private record of each kind, whose ids and bodies go by the word before them in an address. */
const furnished = async (server: TestServer, name: string, role = 'member') => {
  const member = await author(server, { role });
  const [words, tripWords] = [`Closet of the ${name}`, `Trip of the ${name}`];
  const kinds = ['pieces', 'outfits', 'plan', 'feedback', 'trips', 'events', 'packing', 'ai', 'threads'];
  const ids = { ...Object.fromEntries(kinds.map((kind) => [kind, randomUUID()])), profile: member.user.id };
  const date = '2027-01-01';
  const bodies = {
    profile: { goals: words, avatarUrl: await member.uploadPhoto() },
    pieces: { ...member.shirt, name: words, brand: words, notes: words },
    outfits: { name: words, items: itemsOf([ids.pieces]) },
    plan: { ...member.day, outfitId: ids.outfits },
    feedback: { kind: 'banned', pieceIds: [ids.pieces, member.piece.id] },
    trips: { name: tripWords, destination: tripWords, lat: 0, lon: 0, startDate: date, endDate: date },
    events: { date, title: tripWords, occasion: 'work' },
    packing: { label: words },
  };
  for (const [kind, body] of Object.entries(bodies)) {
    const within = ['events', 'packing'].includes(kind) ? `/trips/${ids.trips}` : '';
    const { status, body: reply } = await member.write(`${within}/${kind}/${ids[kind]}`, body);
    if (status !== 200) throw new Error(`${kind}: ${reply.message}`);
  }
  return { ...member, ids, bodies: { ...bodies, 'try-ons': { outfitId: null } }, words, tripWords };
};

const addStylistHistory = async ({ db }: TestServer, { ids, words, user }) => {
  const [ownerId, text, now] = [user.id, { text: words }, new Date()];
  const session = { kind: 'chat', queue: 'styling', status: 'done', deadline: now, countsUntil: now };
  await db.insert(aiSessions).values({ ...session, id: ids.ai, ownerId, input: text, output: text });
  await db.insert(chatThreads).values({ id: ids.threads, ownerId, title: words, pieceIds: [] });
  await db.insert(chatTurns).values({ ...text, threadId: ids.threads, sessionId: ids.ai, role: 'user' });
};

/** One owner, everyone who stands in some relation to them, and who may see each thing of theirs. */
export const accessScene = async (server: TestServer) => {
  const names = ['owner', 'stranger', 'follower', 'blocked', 'companion', 'former companion'];
  const everyone = await Promise.all(names.map((name) => furnished(server, name)));
  const [owner, stranger, follower, blocked, companion, formerCompanion] = everyone;
  const moderator = await furnished(server, 'moderator', 'moderator');
  const suspended = await server.signIn();
  const { trips, events, profile: ownerId, ...closetIds } = owner.ids;

  await addStylistHistory(server, owner);
  const tryOnPhotoUrl = await owner.uploadPhoto(undefined, 'tryon');
  await owner.saveProfile({ tryOnPhotoUrl });
  const tryOnUrl = await owner.uploadPhoto(undefined, 'tryon');
  const tryOn = { id: mediaIdOf(tryOnUrl), ownerId, photoId: mediaIdOf(tryOnPhotoUrl), source: 'outfit' };
  const ownCover = await owner.uploadPhoto();
  const look = await owner.publish({ name: 'Public look', tags: [owner.words], coverUrl: ownCover }, [
    { id: closetIds.pieces },
  ]);
  await server.db
    .insert(tryOns)
    .values({ ...tryOn, input: {}, quality: 'preview', leftOut: [], savedToOutfitId: look.id });

  const say = async (conversationId: string, text: string, more = {}) => {
    const imageUrl = await owner.uploadPhoto();
    await sendMessage(server.context, ownerId, { conversationId, text, imageUrl, ...more });
    return (await owner.read(`/conversations/${conversationId}/messages`)).items.at(-1);
  };
  // Whoever is shut out was once as close as the follower, so there is something to take away.
  const befriend = async (member) => {
    await member.put(`/follows/${ownerId}`);
    await member.put(`/saved-looks/${look.id}`);
    return directChat(member, owner);
  };
  const [chat, blockedChat, suspendedChat] = await Promise.all([follower, blocked, suspended].map(befriend));
  const shared = await say(chat, 'Between us', { outfitId: (await owner.saveOutfit([owner.piece])).id });
  const reported = await say(chat, 'Rude words');

  await owner.savePlan({
    id: events,
    tripEventId: events,
    date: owner.bodies.events.date,
    outfitId: closetIds.outfits,
  });
  const seatOf = ({ user }) => `/trips/${trips}/companions/${user.id}`;
  for (const member of [companion, formerCompanion, blocked, suspended]) {
    await owner.put(seatOf(member));
    await member.post(`/shared-trips/${trips}/accept`);
  }
  const { coverUrl: tripCover } = await formerCompanion.read(`/shared-trips/${trips}/events/${events}/cover`);
  const { conversationId: tripChat } = await owner.read(`/trips/${trips}/companions`);
  const onTrip = await say(tripChat, 'Among companions');
  await owner.delete(seatOf(formerCompanion));

  const earlier = [await say(blockedChat, '', { outfitId: look.id }), await say(suspendedChat, '')];
  await owner.put(`/blocks/${blocked.user.id}`);
  await server.db.update(users).set({ suspended: true }).where(eq(users.id, suspended.user.id));

  const filed = await follower.post('/reports', { targetType: 'message', targetId: reported.id, reason: 'Complaint' });
  const warning = { action: 'warn', note: 'Words of warning' };
  const { body: report } = await moderator.post(`/reports/${filed.body.id}/actions`, warning);
  const [copyUrl] = report.snapshot.imageUrls;

  /** `marks` and `images` must reach exactly the members in `seenBy`. */
  const things = {
    'the closet': {
      seenBy: ['owner'],
      marks: [owner.words, owner.user.email, ...Object.values(closetIds)],
      images: [owner.shirt.imageUrl, ownCover, tryOnPhotoUrl, tryOnUrl],
    },
    'a trip': {
      seenBy: ['companion', 'owner'],
      marks: [owner.tripWords, trips, events, tripChat, onTrip.text],
      images: [tripCover, onTrip.imageUrl],
    },
    'a public look and the avatar': {
      seenBy: ['stranger', 'follower', 'companion', 'formerCompanion', 'moderator', 'owner'],
      marks: [look.name],
      images: [look.coverUrl, owner.bodies.profile.avatarUrl],
    },
    'a conversation': {
      seenBy: ['follower', 'owner'],
      marks: [chat, shared.text, shared.outfitId],
      images: [shared.imageUrl, shared.look.coverUrl, reported.imageUrl],
    },
    'photos sent before a block or a suspension': {
      seenBy: ['owner'],
      marks: [],
      images: earlier.map(({ imageUrl }) => imageUrl),
    },
    'a reported message': { seenBy: ['follower', 'moderator', 'owner'], marks: [reported.text], images: [] },
    'a report': { seenBy: ['moderator'], marks: [report.id, report.reason], images: [copyUrl] },
    'a warning': { seenBy: ['moderator', 'owner'], marks: [warning.note], images: [] },
  };

  const ids = {
    ...owner.ids,
    media: owner.shirt.imageUrl.split('/').at(-1),
    'try-ons': tryOn.id,
    explore: look.id,
    'saved-looks': look.id,
    members: ownerId,
    follows: ownerId,
    'shared-trips': trips,
    companions: ownerId,
    conversations: chat,
    reports: report.id,
    images: copyUrl.split('/').at(-1),
    notices: report.history[0].id,
  };
  const others = { stranger, follower, companion, formerCompanion, blocked, moderator };
  return { owner, others, suspended, things, ids, blockedChat, tripChat };
};
