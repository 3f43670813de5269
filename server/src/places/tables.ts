import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Towns keep their GeoNames ids. Islands and regions have negative ones. */
export const places = pgTable('places', {
  id: integer().primaryKey(),
  name: text().notNull(),
  region: text(),
  countryCode: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  timeZone: text().notNull(),
});

/** Every folded name that finds a place. Loaded once, with the places, so a foreign key would only slow that. */
export const placeNames = pgTable(
  'place_names',
  { name: text().notNull(), placeId: integer().notNull(), weight: integer().notNull() },
  (table) => [index().on(table.name.op('text_pattern_ops'))],
);
