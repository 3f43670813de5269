import { pick } from 'es-toolkit';
import type { ChatInput, ChatOutput, ChatReply } from '@pleat/core/api/stylistChat';
import { missingCategories } from '@pleat/core/stylist/missing';
import type { AiRun } from '../ai/kind.ts';
import type { Context } from '../context.ts';
import { invalid, notFound } from '../http/errors.ts';
import { loadStylist } from '../stylist/wardrobe.ts';
import type { Conversation } from './conversation.ts';
import { readWithModel } from './languageModel/read.ts';
import { wordWithModel } from './languageModel/word.ts';
import { findErrand } from './reader/errands.ts';
import { readMessage } from './reader/read.ts';
import { blankReading, intentOf, isClosetTopic, type Reading } from './reader/reading.ts';
import { answerCloset } from './replies/closet.ts';
import { errandAnswers } from './replies/errands.ts';
import { proposeLook } from './replies/look.ts';
import { wordProposal } from './replies/proposal.ts';
import { answerForecast, askWhatIsMeant, smallTalk } from './replies/smallTalk.ts';
import { proposeRemoval, proposeSwap } from './replies/swap.ts';
import { assertOwnThread, recentReplies } from './threads.ts';
import { understand, type Request } from './understand.ts';

type ChatRun = AiRun<ChatInput, ChatOutput>;

const recall = async ({ db }: Context, { ownerId, input: { threadId, action } }: ChatRun): Promise<Conversation> => {
  if (threadId) await assertOwnThread(db, ownerId, threadId, 'write');
  const [stylist, replies] = await Promise.all([loadStylist(db, ownerId), threadId ? recentReplies(db, threadId) : []]);
  const candidates = threadId && action?.turnId ? await recentReplies(db, threadId, action.turnId) : replies;
  const { id, look, understood } = candidates.find((reply) => reply.look) ?? {};
  if (action?.turnId && action.turnId !== id) throw notFound();
  if (action?.type === 'swap' && !look?.pieceIds.includes(action.pieceId)) {
    throw invalid('action', 'That piece is not in this look.');
  }
  return {
    ownerId,
    stylist,
    // Sweden writes days as YYYY-MM-DD.
    today: new Date().toLocaleDateString('sv', { timeZone: stylist.profile.timeZone }),
    current: look && understood ? { look, understood } : null,
    offers: replies.flatMap((reply) =>
      reply.look && reply.understood ? { look: reply.look, understood: reply.understood } : [],
    ),
  };
};

const read = async (context: Context, conversation: Conversation, { input, signal }: ChatRun): Promise<Reading> => {
  if (input.action) return blankReading(input.action.type);
  const { stylist, today } = conversation;
  const pieceNames = stylist.closet.map(({ piece }) => piece.name);
  return (
    (await readWithModel(context, conversation, input.text, signal)) ??
    readMessage(input.text, { today, temperatureUnit: stylist.profile.temperatureUnit, pieceNames }, (texts) =>
      context.sentenceModel.embed(texts).catch((err: unknown) => {
        context.log.warn({ err }, 'The sentence model failed, so a message was read by its words alone');
        return null;
      }),
    )
  );
};

/** The stylist's reply to one message. */
export const converse = async (context: Context, run: ChatRun): Promise<ChatReply> => {
  const conversation = await recall(context, run);
  const reading = await read(context, conversation, run);
  const { goal } = reading;
  const { action, text } = run.input;
  const dayAndPlace = (): Promise<Request> =>
    understand(context, conversation, { ...blankReading(goal), ...pick(reading, ['day', 'place', 'unclearDay']) });

  const errand = action ? undefined : findErrand(text);
  const answer = errand && errandAnswers[errand](conversation, (await dayAndPlace()).understood, reading);
  if (answer) return answer;

  const saysEnough = goal === 'outfit' && reading.occasion !== null;
  if (!reading.sure && !saysEnough && !reading.takesOff) return askWhatIsMeant(conversation);
  if (isClosetTopic(goal)) return answerCloset(conversation, goal, reading.include);
  if (goal === 'forecast') return answerForecast(conversation, await dayAndPlace());
  if (intentOf(goal) === 'other') return smallTalk(conversation, goal);

  const lack = missingCategories(conversation.stylist.closet.map(({ piece }) => piece));
  if (lack) return { text: lack.message, lack };

  const request = await understand(context, conversation, reading);
  const proposal =
    proposeRemoval(conversation, request.understood, reading) ??
    (goal === 'swap' && conversation.current
      ? proposeSwap(conversation, request.understood, reading, action?.type === 'swap' ? action.pieceId : undefined)
      : proposeLook(conversation, request.understood, reading));
  if (!('opening' in proposal)) return proposal;
  const remarks = [...request.remarks, ...proposal.remarks];
  return wordProposal({ ...proposal, remarks }, await wordWithModel(context, conversation.stylist, proposal, run));
};
