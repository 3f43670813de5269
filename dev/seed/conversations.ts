import { eq } from 'drizzle-orm';
import type { Context } from '@pleat/server/context';
import { openDirectConversation } from '@pleat/server/messages/directChat';
import { markRead } from '@pleat/server/messages/presence';
import { sendMessage } from '@pleat/server/messages/send';
import { messages } from '@pleat/server/messages/tables';
import { allRecords } from '@pleat/server/sync/read';
import { signInWithoutCode } from '../server/testLogin.ts';

/** The logins are the part of the address before the @. A line may share one of its writer's outfits, by name. */
type SampleChat = { logins: [string, string]; lines: [writer: 0 | 1, text: string, outfit?: string][] };

export const sampleChats: SampleChat[] = [
  {
    logins: ['moderator', 'womenswear'],
    lines: [
      [1, 'If I send an outfit here, who can see it?'],
      [0, 'Only this chat, and only its name and cover.'],
      [1, 'Good to know, thank you.'],
    ],
  },
  {
    logins: ['moderator', 'menswear'],
    lines: [[0, 'Welcome to Pleat. Tap the plus to send a photo or an outfit.']],
  },
  {
    logins: ['womenswear', 'menswear'],
    lines: [
      [1, 'What are you wearing to dinner on Friday?'],
      [0, 'This, I think. Too much like work?', 'Pleats and silk'],
      [1, 'Not at all. I’ll match it.'],
      [1, 'Tweed, or is that overdoing it?', 'Tweed and navy'],
    ],
  },
];

/** Each writer has read up to their own last line. A conversation that holds any message is left alone. */
export const seedChat = async (context: Context, { logins, lines }: SampleChat): Promise<void> => {
  const { db } = context;
  const idOf = async (login: string): Promise<string> =>
    (await signInWithoutCode(db, { email: `${login}@pleat.test` })).user.id;
  const ids = [await idOf(logins[0]), await idOf(logins[1])] as const;
  const conversationId = await openDirectConversation(context, ...ids);
  if ((await db.$count(messages, eq(messages.conversationId, conversationId))) > 0) return;

  for (const [writer, text, outfitName] of lines) {
    const outfitId = (await allRecords(db, 'outfit', ids[writer])).find(({ name }) => name === outfitName)?.id;
    await markRead(db, ids[writer], conversationId);
    await sendMessage(context, ids[writer], { conversationId, text, outfitId });
  }
};
