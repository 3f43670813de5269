import { randomUUID } from 'node:crypto';
import type { TestServer } from './testServer.ts';
import { wardrobeClient } from './wardrobeClient.ts';

export const lisbon = {
  name: 'Lisbon',
  destination: 'Lisbon, Portugal',
  lat: 38.7,
  lon: -9.1,
  startDate: '2026-02-01',
  endDate: '2026-02-03',
};

/** A member with a trip of three days, each with an event whose look is approved. */
export const tripClient = async (server: TestServer) => {
  const member = await wardrobeClient(server);
  const piece = await member.savePiece();
  const outfit = await member.saveOutfit([piece]);
  const trip = (await member.write(`/trips/${randomUUID()}`, lisbon)).body;
  const path = `/trips/${trip.id}`;
  const events = [];
  for (const date of ['2026-02-01', '2026-02-02', '2026-02-03']) {
    const { body } = await member.write(`${path}/events/${randomUUID()}`, { date, title: 'Walk', occasion: 'casual' });
    await member.savePlan({ id: body.id, tripEventId: body.id, date, outfitId: outfit.id });
    events.push(body);
  }
  return { ...member, piece, outfit, trip, path, events };
};
