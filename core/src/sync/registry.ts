import type { z } from 'zod';
import { limits } from '../limits.ts';
import { type Feedback, type FeedbackFields, feedbackFields, feedbackSchema } from '../records/feedback.ts';
import { type Outfit, outfitDefaults, type OutfitFields, outfitFields, outfitSchema } from '../records/outfit.ts';
import { type Piece, pieceDefaults, type PieceFields, pieceFields, pieceSchema } from '../records/piece.ts';
import {
  type PlanEntry,
  planEntryDefaults,
  type PlanEntryFields,
  planEntryFields,
  planEntrySchema,
} from '../records/planEntry.ts';
import { type Profile, profileDefaults, type ProfileFields, profileFields, profileSchema } from '../records/profile.ts';
import {
  type PackingItem,
  type PackingItemFields,
  packingItemFields,
  packingItemSchema,
  type Trip,
  type TripEvent,
  type TripEventFields,
  tripEventFields,
  tripEventSchema,
  type TripFields,
  tripFields,
  tripSchema,
} from '../records/trip.ts';
import { planProblem, priceProblem, type Problem, tripProblem } from './problems.ts';

type Shapes = {
  profile: { fields: ProfileFields; record: Profile };
  piece: { fields: PieceFields; record: Piece };
  outfit: { fields: OutfitFields; record: Outfit };
  trip: { fields: TripFields; record: Trip };
  tripEvent: { fields: TripEventFields; record: TripEvent };
  packing: { fields: PackingItemFields; record: PackingItem };
  plan: { fields: PlanEntryFields; record: PlanEntry };
  feedback: { fields: FeedbackFields; record: Feedback };
};

export type SyncedType = keyof Shapes;
export type FieldsOf<T extends SyncedType> = Shapes[T]['fields'];
export type RecordOf<T extends SyncedType> = Shapes[T]['record'];
export type FieldName<T extends SyncedType> = keyof FieldsOf<T> & string;
export type Reference = { type: SyncedType; id: string };
export type Change<T extends SyncedType = SyncedType> = { [K in T]: { type: K; record: RecordOf<K> } }[T];

export type Definition<T extends SyncedType> = {
  /** The list's address. A `:name` in it stands for that field of the record. */
  path: string;
  /** What a member can edit. */
  fields: z.ZodObject & z.ZodType<FieldsOf<T>>;
  record: z.ZodType<RecordOf<T>>;
  /** The fields that every write must carry. */
  alwaysSent: FieldName<T>[];
  /** What a new record has where its first write is silent, the server's own fields included. */
  defaults: Partial<RecordOf<T>>;
  /** Fields that make sense only as a set, so they are sent together and win or lose together. */
  together: FieldName<T>[][];
  mediaFields: FieldName<T>[];
  references: (fields: Partial<FieldsOf<T>>) => Reference[];
  /** A rule across fields that the record breaks. */
  problem?: (record: RecordOf<T>, now: Date) => Problem | undefined;
  /** What a deletion resets, and what a record that comes back from one has. */
  resetByDeletion?: Partial<FieldsOf<T>>;
  /** The most that an account can hold. */
  limit?: number;
  /** The record is made with the account, and a member can neither add nor delete one. */
  comesWithAccount?: boolean;
};

const named = (type: SyncedType, ids: (string | null | undefined)[]): Reference[] =>
  [...new Set(ids)].flatMap((id) => (id ? [{ type, id }] : []));

export const registry: { [T in SyncedType]: Definition<T> } = {
  profile: {
    path: '/profile',
    fields: profileFields,
    record: profileSchema,
    alwaysSent: [],
    defaults: { ...profileDefaults, onboardingSteps: [] },
    together: [['homeCity', 'lat', 'lon']],
    mediaFields: ['avatarUrl', 'tryOnPhotoUrl'],
    references: () => [],
    comesWithAccount: true,
  },
  piece: {
    path: '/pieces',
    fields: pieceFields,
    record: pieceSchema,
    alwaysSent: ['name', 'category', 'imageUrl'],
    defaults: {
      ...pieceDefaults,
      currency: profileDefaults.currency,
      wearCount: 0,
      lastWornOn: null,
      laundrySet: null,
    },
    together: [
      ['category', 'subcategory'],
      ['price', 'currency'],
      ['imageUrl', 'cutoutUrl', 'fromPerson'],
    ],
    mediaFields: ['imageUrl', 'cutoutUrl'],
    references: () => [],
    problem: priceProblem,
    limit: limits.pieces,
  },
  outfit: {
    path: '/outfits',
    fields: outfitFields,
    record: outfitSchema,
    alwaysSent: ['name', 'items'],
    defaults: { ...outfitDefaults, incomplete: false, publishedAt: null, hiddenAt: null },
    together: [['items', 'coverUrl']],
    mediaFields: ['coverUrl'],
    references: ({ items = [] }) =>
      named(
        'piece',
        items.map((item) => item.pieceId),
      ),
    resetByDeletion: { visibility: 'private' },
    limit: limits.outfits,
  },
  trip: {
    path: '/trips',
    fields: tripFields,
    record: tripSchema,
    alwaysSent: ['name', 'destination', 'lat', 'lon', 'startDate', 'endDate'],
    defaults: {},
    together: [
      ['destination', 'lat', 'lon'],
      ['startDate', 'endDate'],
    ],
    mediaFields: [],
    references: () => [],
    problem: tripProblem,
    limit: limits.trips,
  },
  tripEvent: {
    path: '/trips/:tripId/events',
    fields: tripEventFields,
    record: tripEventSchema,
    alwaysSent: ['tripId', 'date', 'title', 'occasion'],
    defaults: { approved: false, outfitId: null },
    together: [],
    mediaFields: [],
    references: ({ tripId }) => named('trip', [tripId]),
  },
  packing: {
    path: '/trips/:tripId/packing',
    fields: packingItemFields,
    record: packingItemSchema,
    alwaysSent: ['tripId', 'label'],
    defaults: { pieceId: null, manual: true, packed: false },
    together: [],
    mediaFields: [],
    references: ({ tripId, pieceId }) => [...named('trip', [tripId]), ...named('piece', [pieceId])],
  },
  plan: {
    path: '/plan',
    fields: planEntryFields,
    record: planEntrySchema,
    alwaysSent: ['date', 'occasion', 'status'],
    defaults: { ...planEntryDefaults, markedAt: null },
    together: [['status', 'date', 'outfitId', 'pieceIds', 'changedToOutfitId', 'wornPieceIds']],
    mediaFields: [],
    references: ({ outfitId, changedToOutfitId, pieceIds = [], wornPieceIds = [], tripEventId }) => [
      ...named('tripEvent', [tripEventId]),
      ...named('outfit', [outfitId, changedToOutfitId]),
      ...named('piece', [...pieceIds, ...wornPieceIds]),
    ],
    problem: planProblem,
  },
  feedback: {
    path: '/feedback',
    fields: feedbackFields,
    record: feedbackSchema,
    alwaysSent: ['kind', 'pieceIds'],
    defaults: {},
    together: [['kind', 'pieceIds']],
    mediaFields: [],
    references: ({ pieceIds = [] }) => named('piece', pieceIds),
  },
};

/** Each type comes after the types that it refers to. */
export const syncedTypes = Object.keys(registry) as SyncedType[];
