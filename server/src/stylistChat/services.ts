import type { Settings } from '../settings.ts';
import { type ChatModel, connectChatModel } from './languageModel/client.ts';
import { createSentenceModel, type SentenceModel } from './meaning/sentenceModel.ts';

export type StylistChatServices = { sentenceModel: SentenceModel; chatModel: ChatModel | undefined };

export const stylistChatServices = (settings: Settings): StylistChatServices => ({
  sentenceModel: createSentenceModel(settings),
  chatModel: settings.CHAT_MODEL_URL
    ? connectChatModel({ url: settings.CHAT_MODEL_URL, name: settings.CHAT_MODEL_NAME, key: settings.CHAT_MODEL_KEY })
    : undefined,
});
