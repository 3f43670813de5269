import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';

type Answer = { content?: unknown; status?: number; afterMs?: number };
export type Script = { reading: Answer[]; reply: Answer[] };

/** A loopback stand-in for `POST /v1/chat/completions`, which answers each message as its script says. */
export const startChatModelServer = async () => {
  const scripts = new Map<string, Script>();
  const requests: { authorization?: string; model: string; message: string }[] = [];
  const app = Fastify({ forceCloseConnections: true });

  app.post('/v1/chat/completions', async (request, reply) => {
    const { model, messages, response_format } = request.body as {
      model: string;
      messages: [unknown, { content: string }];
      response_format: { json_schema: { name: keyof Script } };
    };
    const { message } = JSON.parse(messages[1].content);
    requests.push({ authorization: request.headers.authorization, model, message });
    const {
      content = '',
      status,
      afterMs = 0,
    } = scripts.get(message)?.[response_format.json_schema.name].shift() ?? {};
    await sleep(afterMs);
    if (status) return reply.code(status).send({ error: { code: status, message: 'Not now' } });
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    return { choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content: text } }] };
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), scripts, requests, stop: () => app.close() };
};
