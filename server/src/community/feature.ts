import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { id } from '@pleat/core/records/fields';
import type { Feature } from '../feature.ts';
import { showsImage } from './grants.ts';
import { forgetCover } from './publishing.ts';
import { redrawLooks } from './redraw.ts';
import { communityRoutes } from './routes.ts';
import { publications } from './tables.ts';

const changedPiece = z.object({ ownerId: id, pieceId: id });

export const communityFeature: Feature = {
  routes: communityRoutes,
  jobs: { redrawLooks: (context, payload) => redrawLooks(context, changedPiece.parse(payload)) },
  grantsMedia: ({ db }, member, image) => showsImage(db, member.id, image),
  onMediaErased: forgetCover,
  mediaInUse: [
    sql`select ${publications.coverUrl} from ${publications}`,
    sql`select jsonb_array_elements(${publications.pieces}) ->> 'pictureUrl' from ${publications}`,
  ],
};
