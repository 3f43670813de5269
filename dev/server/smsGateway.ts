import { json } from 'node:stream/consumers';
import type { Sms } from '@pleat/server/auth/sms';
import { type Loopback, serveOnLoopback } from './loopback.ts';

/** An SMS gateway that reports what it is sent and delivers nothing. */
export const startSmsGateway = (onSms: (sms: Sms) => void): Promise<Loopback> =>
  serveOnLoopback((request, response) => {
    json(request).then(
      (sms) => {
        onSms(sms as Sms);
        response.end();
      },
      () => response.writeHead(400).end(),
    );
  });
