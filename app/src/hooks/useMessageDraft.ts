import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Attachment } from '../services/messages/messenger.ts';
import { typingRepeatMs } from '../services/messages/presence.ts';
import { toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useLeaveGuard } from './useLeaveGuard.ts';
import { useMessenger } from './useMessenger.ts';

type MessageDraft = {
  text: string;
  type: (text: string) => void;
  attachment: Attachment | undefined;
  attach: (attachment: Attachment | undefined) => void;
  send: (text: string) => Promise<void>;
};

export const useMessageDraft = (conversationId: string): MessageDraft => {
  const { t } = useTranslation('messages');
  const { link, attachments } = useMessenger();
  const { outbox, photos } = useAccount();
  const [text, setText] = useState('');
  const attachment = useStore(attachments, (all) => all[conversationId]);
  const attach: MessageDraft['attach'] = (next) => attachments.setState({ [conversationId]: next });
  const showTyping = useMemo(
    () => throttle(() => link.send({ type: 'typing', conversationId }), typingRepeatMs, { edges: ['leading'] }),
    [link, conversationId],
  );
  useLeaveGuard(text.trim() !== '' || !!attachment, t('discard', { returnObjects: true }));
  useEffect(() => () => attachments.setState({ [conversationId]: undefined }), [attachments, conversationId]);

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
      try {
        const photo = attachment?.photo && (await photos.keep(attachment.photo));
        await outbox.add({ conversationId, text: written, look: attachment?.look, photo });
      } catch {
        toast(t('notKept'));
        setText((since) => written + since);
        attach(attachment);
      }
    },
  };
};
