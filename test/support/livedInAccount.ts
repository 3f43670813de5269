import { randomUUID } from 'node:crypto';
import { products } from '@pleat/server/catalog/tables';
import { sendMessage } from '@pleat/server/messages/send';
import { accessScene } from './accessScene.ts';
import { plainPhoto } from './apiClient.ts';
import type { TestServer } from './testServer.ts';

/** The access scene's owner, after they have used every other feature too. */
export const livedInAccount = async (server: TestServer) => {
  const scene = await accessScene(server);
  const { owner, ids } = scene;
  const { stranger, follower } = scene.others;
  const { email } = owner.user;

  await owner.saveProfile({ displayName: 'Olivia Owner', currency: 'EUR', homeCity: 'Lisbon', lat: 38.7, lon: -9.1 });
  const imageUrl = await owner.uploadPhoto(await plainPhoto('#cc0000', 90, 70));
  const jeans = await owner.savePiece({ name: 'Jeans', category: 'bottom', price: '19.90', imageUrl });
  const shoes = await owner.savePiece({ name: 'Loafers', category: 'shoes' });
  const scarf = await owner.savePiece({ name: 'Scarf', category: 'accessory' });
  const outfit = await owner.saveOutfit([owner.piece, jeans, shoes, scarf]);

  const { threadId } = (await owner.ai('chat', { text: 'What should I wear to work?' })).output;
  await owner.ai('chat', { text: 'Thank you', threadId });
  await owner.ai('lens', { imageUrls: [await owner.uploadPhoto()] });
  const tryOn = (await owner.ai('tryon', { outfitId: outfit.id })).output;
  await owner.put(`/try-ons/${tryOn.id}/outfit`, { outfitId: outfit.id });

  await owner.savePlan({ outfitId: outfit.id, status: 'worn' });
  await owner.savePlan({ date: '2026-01-02', pieceIds: [jeans.id], status: 'changed', changedToOutfitId: outfit.id });
  await owner.delete(`/pieces/${scarf.id}`);

  const product = { id: randomUUID(), title: 'Linen coat', price: '80.00', currency: 'EUR', category: 'outerwear' };
  const store = { source: 'feed', storeName: 'Shop', storeUrl: 'https://shop.test/coat', imageUrl: '' };
  await server.db
    .insert(products)
    .values({ ...product, ...store, colors: [], wearPreference: 'unisex', available: true });
  await owner.put(`/shop/favorites/${product.id}`);

  const theirLook = await stranger.publish();
  await owner.put(`/saved-looks/${theirLook.id}`);
  await owner.put(`/follows/${stranger.user.id}`);
  await owner.post('/reports', { targetType: 'outfit', targetId: theirLook.id, reason: 'spam' });
  await stranger.put(`/trips/${stranger.ids.trips}/companions/${owner.user.id}`);
  await owner.post(`/shared-trips/${stranger.ids.trips}/accept`);
  const { conversationId: theirTripChat } = await owner.read(`/trips/${stranger.ids.trips}/companions`);
  await sendMessage(server.context, owner.user.id, { conversationId: theirTripChat, text: owner.words });
  await sendMessage(server.context, stranger.user.id, { conversationId: theirTripChat, text: stranger.words });
  await sendMessage(server.context, follower.user.id, { conversationId: ids.conversations, text: follower.words });

  await owner.put('/device', { platform: 'ios', token: 'the-phone-of-the-owner' });
  await server.nobody.post('/auth/code', { email });
  return { ...scene, theirTripChat };
};
