import { generateKeyPairSync } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { fcmSender } from '@pleat/server/push/fcm';
import type { PushSender } from '@pleat/server/push/sender';
import { serveOnLoopback } from './loopback.ts';

export type ReceivedPush = { token: string; notification: { title: string; body: string }; data: { path: string } };
export type PushReceiver = { sender: PushSender; deadTokens: Set<string>; stop: () => Promise<void> };

const unregistered = { error: { code: 404, status: 'NOT_FOUND', details: [{ errorCode: 'UNREGISTERED' }] } };

/** Answers on loopback as FCM does, and gives the real sender, pointed at it. */
export const startPushReceiver = async (onPush: (push: ReceivedPush) => void): Promise<PushReceiver> => {
  const deadTokens = new Set<string>();
  const { url, stop } = await serveOnLoopback((request, response) => {
    const answer = (status: number, body: object): void => void response.writeHead(status).end(JSON.stringify(body));
    const receive = ({ message }: { message: ReceivedPush }): void => {
      const dead = deadTokens.has(message.token);
      if (!dead) onPush(message);
      answer(dead ? 404 : 200, dead ? unregistered : {});
    };

    if (request.url === '/token') answer(200, { access_token: 'sample' });
    else if (request.headers.authorization !== 'Bearer sample') answer(401, {});
    else void json(request).then((body) => receive(body as { message: ReceivedPush }));
  });

  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = {
    project_id: 'pleat',
    client_email: 'push@pleat.test',
    private_key: key.toString(),
    token_uri: `${url}/token`,
  };
  return { sender: fcmSender(url, account), deadTokens, stop };
};
