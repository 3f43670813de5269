import type { Feature } from '../feature.ts';
import { checkKind } from './check.ts';
import { outfitKind } from './outfit.ts';
import { tripKind } from './trip.ts';
import { weekKind } from './week.ts';

export const stylistFeature: Feature = { aiKinds: [outfitKind, weekKind, checkKind, tripKind] };
