import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Wish } from '@pleat/core/api/stylistChat';
import { conditions, occasions } from '@pleat/core/vocabulary/terms';
import type { Context } from '../../context.ts';
import type { Conversation } from '../conversation.ts';
import { findCelsius, findDay } from '../reader/circumstances.ts';
import { findMentions } from '../reader/mentions.ts';
import { parseMessage } from '../reader/message.ts';
import { closetTopics, goals, nudges, type Reading } from '../reader/reading.ts';
import { failureOf } from './client.ts';

const phrase = z.string().max(80);

const answer = z.object({
  goal: z.enum(goals),
  occasion: z.enum(occasions).nullable(),
  day: phrase.nullable(),
  place: phrase.nullable(),
  weather: z.array(z.enum(conditions)).max(2),
  nudge: z.enum(nudges).nullable(),
  include: z.array(phrase).max(8),
  exclude: z.array(phrase).max(8),
  keep: z.array(phrase).max(8),
  swap: phrase.nullable(),
  takesOff: z.boolean(),
});

const instructions = `You read one message sent to a wardrobe app's stylist. Answer with a JSON object of these fields,
using null or [] for whatever the message itself does not say.
goal: "outfit" to get a look; "swap" to change one piece of the current look; "another" for a different look;
${closetTopics.join(', ')} for a question about the closet; "greeting"; "thanks"; "why" to have the look explained;
"forecast" for the weather; otherwise "off_topic".
occasion: one of ${occasions.join(', ')}.
day: the day to dress for, as YYYY-MM-DD.
place: the name of a town.
weather: those of ${conditions.join(', ')} that the message states.
nudge: one of ${nudges.join(', ')}, if the look should move that way.
include: the clothes or colours wanted or asked about, each in a few English words, such as "black jeans".
exclude: the clothes or colours not wanted.
keep: the pieces of the current look that another look should hold too.
swap: the piece of the current look to replace.
takesOff: true if that piece should go with nothing in its place, otherwise false.`;

/** The language model's reading of a message, or null if there is no model or its answer cannot be used. */
export const readWithModel = async (
  { chatModel, log }: Context,
  { stylist, today, current }: Conversation,
  message: string,
  signal: AbortSignal,
): Promise<Reading | null> => {
  if (!chatModel) return null;
  const pieceNames = stylist.closet.map(({ piece }) => piece.name);
  // The model never picks a piece: its words are looked up like the member's own.
  const wishesIn = (words: string): Wish[] => {
    const wishes = findMentions(parseMessage(`my ${words}`, pieceNames)).map(({ value }) => value);
    if (wishes.length === 0) throw new RangeError('The model named something that is not clothing');
    return wishes;
  };
  const currentLook = stylist.garments(current?.look.pieceIds ?? []).map(({ piece }) => piece.name);
  const input = { today: dayjs(today).format('dddd YYYY-MM-DD'), currentLook, message };

  try {
    const { day, weather, include, exclude, keep, swap, ...said } = await chatModel(
      { name: 'reading', instructions, input, answer },
      signal,
    );
    return {
      ...said,
      sure: true,
      ...findDay(day ?? '', today),
      conditions: weather,
      celsius: findCelsius(message, stylist.profile.temperatureUnit),
      include: compact(include).flatMap(wishesIn),
      exclude: compact(exclude).flatMap(wishesIn),
      keep: compact(keep).flatMap(wishesIn),
      swap: (swap ? wishesIn(swap)[0] : null) ?? null,
    };
  } catch (error) {
    signal.throwIfAborted();
    log.warn(failureOf(error), 'The chat model gave no usable reading, so the built-in reader took over');
    return null;
  }
};
