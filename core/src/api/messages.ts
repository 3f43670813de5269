export const conversationKinds = ['direct', 'trip'] as const;
export type ConversationKind = (typeof conversationKinds)[number];
