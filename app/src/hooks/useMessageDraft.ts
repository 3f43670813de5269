import { throttle } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { typingRepeatMs } from '../services/messages/presence.ts';
import type { UnsentMessage } from '../services/storage/LocalStore.ts';
import { toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useLeaveGuard } from './useLeaveGuard.ts';
import { useMessenger } from './useMessenger.ts';

/** `photo` is the picker's temporary file until the message is sent. */
export type Attachment = Pick<UnsentMessage, 'photo' | 'look'>;

type MessageDraft = {
  text: string;
  type: (text: string) => void;
  attachment: Attachment | undefined;
  attach: (attachment: Attachment | undefined) => void;
  send: (text: string) => Promise<void>;
};

/** Puts a message in the outbox, and tells whether the phone could keep it. */
export const useSendMessage = (): ((
  conversationId: string,
  text: string,
  attachment?: Attachment,
) => Promise<boolean>) => {
  const { t } = useTranslation('messages');
  const { outbox, photos } = useAccount();
  return async (conversationId, text, { photo, look } = {}) => {
    try {
      await outbox.add({ conversationId, text, look, photo: photo && (await photos.keep(photo)) });
      return true;
    } catch {
      toast(t('notKept'));
      return false;
    }
  };
};

export const useMessageDraft = (conversationId: string): MessageDraft => {
  const { link } = useMessenger();
  const sendMessage = useSendMessage();
  const [text, setText] = useState('');
  const [attachment, attach] = useState<Attachment>();
  const showTyping = useMemo(
    () => throttle(() => link.send({ type: 'typing', conversationId }), typingRepeatMs, { edges: ['leading'] }),
    [link, conversationId],
  );
  useLeaveGuard(text.trim() !== '' || !!attachment);

  return {
    text,
    attachment,
    attach,
    type: (typed) => {
      setText(typed);
      if (typed !== '') showTyping();
    },
    send: async (written) => {
      setText('');
      attach(undefined);
      if (await sendMessage(conversationId, written, attachment)) return;
      setText((since) => written + since);
      attach(attachment);
    },
  };
};
