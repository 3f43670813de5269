import { randomUUID } from 'node:crypto';
import { addDays, localDay } from '@pleat/core/dates';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import type { Context } from '@pleat/server/context';
import type { Writing } from '@pleat/server/sync/hooks';
import { allRecords, recordsWhere } from '@pleat/server/sync/read';
import { saveEdit, writeAs } from '@pleat/server/sync/write';
import { invite } from '@pleat/server/trips/companions';

const place = { name: 'Lisbon', destination: 'Lisbon, Portugal', lat: 38.72, lon: -9.14 };

/** Those without an outfit are left for Style my trip. */
const events: [day: number, title: string, occasion: Occasion, outfit?: string][] = [
  [0, 'Flight out', 'travel'],
  [1, 'Alfama and the castle', 'casual', 'Saturday market'],
  [1, 'Dinner by the river', 'date', 'Dinner out'],
  [2, 'Day in Sintra', 'outdoors'],
  [3, 'Flight home', 'travel'],
];

const saveTrip = async (writing: Writing): Promise<string> => {
  const fresh = (): { id: string; updatedAt: string } => ({ id: randomUUID(), updatedAt: new Date().toISOString() });
  const startDate = addDays(localDay(new Date()), 8);
  const dates = { startDate, endDate: addDays(startDate, 3) };
  const { id: tripId } = await saveEdit(writing, 'trip', { ...fresh(), fields: { ...place, ...dates } });

  const outfits = await allRecords(writing.tx, 'outfit', writing.ownerId);
  for (const [day, title, occasion, outfitName] of events) {
    const date = addDays(startDate, day);
    const edit = fresh();
    await saveEdit(writing, 'tripEvent', { ...edit, fields: { tripId, date, title, occasion } });
    const outfitId = outfits.find(({ name }) => name === outfitName)?.id;
    if (!outfitId) continue;
    await saveEdit(writing, 'plan', {
      ...edit,
      fields: { tripEventId: edit.id, date, occasion, outfitId, status: 'planned' },
    });
  }
  await saveEdit(writing, 'packing', { ...fresh(), fields: { tripId, label: 'Passport', packed: true } });
  await saveEdit(writing, 'packing', { ...fresh(), fields: { tripId, label: 'Plug adapter' } });
  return tripId;
};

/** A member who has ever had a trip is left alone. */
export const seedTrip = async (context: Context, ownerId: string, guestId: string | undefined): Promise<void> => {
  if ((await recordsWhere(context.db, 'trip', ownerId, undefined)).length > 0) return;
  const tripId = await writeAs(context, ownerId, saveTrip);
  if (guestId) await invite(context, ownerId, { tripId, userId: guestId });
};
