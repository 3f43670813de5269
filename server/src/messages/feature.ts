import { sql } from 'drizzle-orm';
import type { Feature } from '../feature.ts';
import { forgetImage, showsInChat } from './attachments.ts';
import { messageRoutes } from './routes.ts';
import { messages } from './tables.ts';

export const messagesFeature: Feature = {
  routes: messageRoutes,
  mediaInUse: [messages.imageUrl, messages.coverUrl].map(
    (url) => sql`select ${url} from ${messages} where ${url} is not null`,
  ),
  grantsMedia: ({ db }, member, image) => showsInChat(db, member.id, image),
  onMediaErased: forgetImage,
};
