import type { Settings } from '../settings.ts';

export type StylistChatServices = { chatModel?: never };

export const stylistChatServices: (settings: Settings) => StylistChatServices = () => ({});
