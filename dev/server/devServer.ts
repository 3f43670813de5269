import type { Context } from '@pleat/server/context';
import { createServer } from '@pleat/server/server';
import { servicesFrom } from '@pleat/server/services';
import { readSettings } from '@pleat/server/settings';
import { withSamplePictures } from '../seed/catalog.ts';
import { prepareDevData } from './devData.ts';
import { startIssuer } from './issuer.ts';
import { startMailbox } from './mailbox.ts';
import { serveMailPage } from './mailPage.ts';
import { startPushReceiver } from './pushReceiver.ts';
import { startSampleWeather } from './sampleWeather.ts';
import { startSmsGateway } from './smsGateway.ts';

export type DevServer = {
  url: string;
  mailPageUrl: string;
  database: string;
  context: Context;
  stop: () => Promise<void>;
};

/** The real server, handed stand-ins for mail, SMS, social sign-in, push, sample products' pictures and, unless WEATHER_URL names a server, for weather. */
export const startDevServer = async (): Promise<DevServer> => {
  const data = await prepareDevData();
  const mailbox = await startMailbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const mailPage = await serveMailPage(mailbox);
  const sms = await startSmsGateway(({ to, text }) => console.log(`SMS to ${to}: ${text}`));
  const issuer = await startIssuer();
  const push = await startPushReceiver(({ notification }) =>
    console.log(`Push: ${notification.title}: ${notification.body}`),
  );
  const weather = await startSampleWeather();

  const services = servicesFrom(
    readSettings({
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: data.url,
      MEDIA_DIR: data.mediaFolder,
      SMTP_URL: mailbox.smtpUrl,
      SMS_URL: sms.url,
      OIDC_PROVIDERS: JSON.stringify([issuer.provider]),
      MAIL_FROM: 'Pleat <hello@pleat.test>',
    }),
  );
  const server = await createServer({
    ...services,
    downloadPicture: withSamplePictures(services.downloadPicture),
    push: { android: push.sender },
    weather: services.weather ?? weather.source,
  });

  return {
    url: await server.start(),
    mailPageUrl: mailPage.url,
    database: data.name,
    context: server.context,
    stop: async () => {
      await server.stop();
      await Promise.all([mailbox.stop(), mailPage.stop(), weather.stop(), sms.stop(), issuer.stop(), push.stop()]);
    },
  };
};
