import type { Context } from '@pleat/server/context';
import { createServer } from '@pleat/server/server';
import { servicesFrom } from '@pleat/server/services';
import { readSettings } from '@pleat/server/settings';
import { prepareDevData } from './devData.ts';
import { startMailbox } from './mailbox.ts';
import { serveMailPage } from './mailPage.ts';
import { startSampleWeather } from './sampleWeather.ts';

export type DevServer = {
  url: string;
  mailPageUrl: string;
  database: string;
  context: Context;
  stop: () => Promise<void>;
};

/** The real server, handed stand-ins for mail and, unless WEATHER_URL names a server, for weather. */
export const startDevServer = async (): Promise<DevServer> => {
  const data = await prepareDevData();
  const mailbox = await startMailbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const mailPage = await serveMailPage(mailbox);
  const weather = await startSampleWeather();

  const services = servicesFrom(
    readSettings({
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: data.url,
      MEDIA_DIR: data.mediaFolder,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Pleat <hello@pleat.test>',
    }),
  );
  const server = await createServer({ ...services, weather: services.weather ?? weather.source });

  return {
    url: await server.start(),
    mailPageUrl: mailPage.url,
    database: data.name,
    context: server.context,
    stop: async () => {
      await server.stop();
      await Promise.all([mailbox.stop(), mailPage.stop(), weather.stop()]);
    },
  };
};
