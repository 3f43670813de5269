import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useAccount } from '../hooks/useAccount.ts';
import { conversationKey, listKey } from '../hooks/useConversations.ts';
import { MessengerContext } from '../hooks/useMessenger.ts';
import { useServices } from '../hooks/useServices.ts';
import { createMessenger } from '../services/messages/messenger.ts';
import { isAwake } from '../services/sync/holdAccount.ts';
import { backoffMs } from '../services/sync/scheduler.ts';

type Props = { children: ReactNode };

const listRefreshMs = 1000;

/** Holds the member's socket while the app is online and in front. */
const MessengerProvider = ({ children }: Props): ReactElement => {
  const { api, device, session } = useServices();
  const account = useAccount();
  const client = useQueryClient();

  const [messenger] = useState(() => {
    // A first load that is under way would otherwise be left to finish with what it read before the change.
    const reload = (key: string): void =>
      void client.cancelQueries({ queryKey: [key] }).then(() => client.invalidateQueries({ queryKey: [key] }));
    const reloadList = throttle(() => reload(listKey), listRefreshMs);
    const { token = '' } = session.getState();
    return createMessenger({
      api,
      account,
      backoffMs,
      openSocket: () => new WebSocket(`${device.apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`),
      onStale: (what) => {
        reloadList();
        if (what === 'everything') reload(conversationKey);
      },
    });
  });

  useEffect(() => {
    const follow = (): void => messenger.link.want(isAwake());
    const endings = [messenger.start(), onlineManager.subscribe(follow), focusManager.subscribe(follow)];
    follow();
    return () => endings.forEach((end) => end());
  }, [messenger]);

  return <MessengerContext value={messenger}>{children}</MessengerContext>;
};

export default MessengerProvider;
