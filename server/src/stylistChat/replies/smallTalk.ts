import type { ChatReply } from '@pleat/core/api/stylistChat';
import { degrees } from '@pleat/core/stylist/say';
import type { Conversation } from '../conversation.ts';
import type { Goal } from '../reader/reading.ts';
import type { Request } from '../understand.ts';
import { nameDay } from './days.ts';
import { bullets, paragraphs, plain } from './markdown.ts';

const waysOn = ({ current }: Conversation): string[] =>
  current ? ['Another look', 'Swap a piece'] : ['What should I wear today?', 'What have I never worn?'];

export const askWhatIsMeant = (conversation: Conversation): ChatReply => ({
  text: 'I’m not sure what you mean. Would you like a look, or to know something about your closet?',
  suggestions: waysOn(conversation),
});

export const smallTalk = (conversation: Conversation, goal: Goal): ChatReply => {
  const { current } = conversation;
  if (goal === 'thanks') return { text: 'Any time. I’m here whenever you need a look.' };
  if (goal === 'why' && current)
    return { text: paragraphs('**Why it works**', bullets(current.look.reasons.map(plain))) };
  const opening =
    goal === 'off_topic' ? 'That’s beyond me: I only know your closet.' : 'I put looks together from your closet.';
  return {
    text: `${opening} Tell me where you’re going, or ask what’s clean, most worn or never worn.`,
    suggestions: waysOn(conversation),
  };
};

export const answerForecast = (
  { stylist: { profile }, today }: Conversation,
  { understood, remarks }: Request,
): ChatReply => {
  const { forecast, date, place } = understood;
  const town = place?.name ?? profile.homeCity;
  if (!town) return { text: 'Which city? Name it in your question, or set your home city in your style profile.' };
  const day = nameDay(date, today);
  const outlook = forecast
    ? `${degrees(forecast.low, profile)} to ${degrees(forecast.high, profile)}, chance of rain ${forecast.rainChance}% (${forecast.source.name}).`
    : 'weather unknown.';
  return {
    text: plain([`${town}, ${day}: ${outlook}`, ...remarks].join(' ')),
    suggestions: [`What should I wear${place ? ` in ${town}` : ''} on ${day}?`],
  };
};
