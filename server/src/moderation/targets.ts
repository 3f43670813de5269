import { and, eq, exists, inArray, or } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { ReportTarget, Snapshot, TargetType } from '@pleat/core/api/reports';
import { lookSeenBy } from '../community/looks.ts';
import { publicMember } from '../community/members.ts';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { messagesSeenBy } from '../messages/history.ts';
import { conversations } from '../messages/tables.ts';
import { profiles } from '../profile/tables.ts';

type Seen = Snapshot & { subjectId: string };
type Sight = (db: Db, viewerId: string, id: string) => Promise<Seen>;

const sights: Record<TargetType, Sight> = {
  outfit: async (db, viewerId, id) => {
    const { author, name, coverUrl } = await lookSeenBy(db, viewerId, id);
    return { subjectId: author.id, name, text: '', imageUrls: [coverUrl] };
  },

  message: async (db, viewerId, id) => {
    const [message] = await messagesSeenBy(db, viewerId, [id]);
    if (!message || message.hidden) throw notFound();
    const { sender, text, imageUrl, look } = message;
    return { subjectId: sender.id, name: look?.name ?? '', text, imageUrls: compact([imageUrl, look?.coverUrl]) };
  },

  // A name stays on a direct conversation after a block, so blocking someone is no way to escape their report.
  user: async (db, viewerId, id) => {
    const pair = [viewerId, id];
    const theirConversation = db
      .select()
      .from(conversations)
      .where(and(inArray(conversations.firstId, pair), inArray(conversations.secondId, pair)));
    const [member] = await db
      .select({ ...publicMember, visible: memberVisibleTo(viewerId, id).mapWith(Boolean) })
      .from(profiles)
      .where(and(eq(profiles.id, id), or(memberVisibleTo(viewerId, id), exists(theirConversation))));
    if (!member) throw notFound();
    const imageUrls = compact([member.visible && member.avatarUrl]);
    return { subjectId: id, name: member.displayName, text: '', imageUrls };
  },
};

/** What the viewer is shown of a target, and whose it is. One that they cannot see is a 404. */
export const targetSeenBy = (db: Db, viewerId: string, { targetType, targetId }: ReportTarget): Promise<Seen> =>
  sights[targetType](db, viewerId, targetId);
