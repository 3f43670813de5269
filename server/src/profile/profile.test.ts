import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { completeOnboardingStep } from './onboarding.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const profileOf = (member) => member.read(`/profile/${member.user.id}`);

test('3 pieces on one phone and 2 on another tick “Add 5 pieces” on both, for good', async () => {
  const phone = await wardrobeClient(server, { email: 'two-phones@pleat.test' });
  const tablet = await wardrobeClient(server, { email: 'two-phones@pleat.test' });
  await Promise.all([...range(3).map(() => phone.savePiece()), tablet.savePiece()]);
  expect((await profileOf(phone)).onboardingSteps).toEqual([]);

  const { version } = await phone.read('/sync');
  await tablet.delete(`/pieces/${(await tablet.savePiece()).id}`);
  const { items } = await phone.read(`/sync?since=${version}`);
  expect(items[0]).toMatchObject({ type: 'profile', record: { onboardingSteps: ['pieces'] } });
});

test('the other steps are ticked once each by real records, never by a write that claims them', async () => {
  const ana = await wardrobeClient(server);
  expect(await ana.saveProfile({ displayName: 'Ana', onboardingSteps: ['chat'] })).toMatchObject({
    displayName: 'Ana',
    onboardingSteps: [],
  });
  expect((await ana.saveProfile({ homeCity: 'Lisbon', lat: 38.7, lon: -9.1 })).onboardingSteps).toEqual([]);
  expect((await ana.saveProfile({ styleTags: ['classic'] })).onboardingSteps).toEqual(['profile']);
  await ana.saveProfile({ styleTags: [] });
  const pieces = [await ana.savePiece()];
  await ana.saveOutfit(pieces);
  await ana.savePlan({ outfitId: (await ana.saveOutfit(pieces)).id });
  await server.db.transaction((tx) => completeOnboardingStep(tx, ana.user.id, 'chat'));
  expect((await profileOf(ana)).onboardingSteps).toEqual(['profile', 'outfit', 'plan', 'chat']);
});

test('replacing or clearing the try-on photo deletes it', async () => {
  const ana = await wardrobeClient(server);
  const photos = [await ana.uploadPhoto(undefined, 'tryon'), await ana.uploadPhoto(undefined, 'tryon')];
  const statuses = () => Promise.all(photos.map(async (url) => (await ana.get(url)).status));
  for (const tryOnPhotoUrl of photos) await ana.saveProfile({ tryOnPhotoUrl });
  expect(await statuses()).toEqual([404, 200]);
  await ana.saveProfile({ tryOnPhotoUrl: null });
  expect(await statuses()).toEqual([404, 404]);
});

test('the try-on photo can be nothing else, and deleting it clears the profile', async () => {
  const ana = await wardrobeClient(server);
  const url = await ana.uploadPhoto(undefined, 'tryon');
  await expect(ana.saveProfile({ avatarUrl: url })).rejects.toThrow('422');
  await expect(ana.savePiece({ imageUrl: url })).rejects.toThrow('422');
  await ana.saveProfile({ tryOnPhotoUrl: url });
  await ana.delete(url);
  expect((await profileOf(ana)).tryOnPhotoUrl).toBeNull();
});
