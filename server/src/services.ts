import type { Logger } from 'pino';
import { type IdentityProvider, openIdProvider } from './auth/openId.ts';
import { type SmsGateway, smsGateway } from './auth/sms.ts';
import { type LensServices, lensServices } from './lens/services.ts';
import { createLog } from './log.ts';
import { type Mailer, smtpMailer } from './mail/mailer.ts';
import { folderStore } from './media/folderStore.ts';
import { s3Store } from './media/s3Store.ts';
import type { MediaStore } from './media/store.ts';
import { type PushServices, pushServices } from './push/services.ts';
import type { Settings } from './settings.ts';
import { type ShopServices, shopServices } from './shop/services.ts';
import { type StylistChatServices, stylistChatServices } from './stylistChat/services.ts';
import { type TryOnServices, tryOnServices } from './tryon/services.ts';
import { openMeteo } from './weather/openMeteo.ts';
import type { WeatherSource } from './weather/source.ts';

/** Everything outside the process. The server is a function of these. */
export type Services = LensServices &
  PushServices &
  ShopServices &
  StylistChatServices &
  TryOnServices & {
    settings: Settings;
    log: Logger;
    mail: Mailer;
    sms: SmsGateway | undefined;
    identityProviders: IdentityProvider[];
    mediaStore: MediaStore;
    weather: WeatherSource | undefined;
  };

/** The real services that the settings name. None connects or loads anything before its first use. */
export const servicesFrom = (settings: Settings): Services => ({
  settings,
  log: createLog(settings.LOG_LEVEL),
  mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  mediaStore: settings.MEDIA_DIR === undefined ? s3Store(settings) : folderStore(settings.MEDIA_DIR),
  weather: settings.WEATHER_URL ? openMeteo(settings.WEATHER_URL) : undefined,
  sms: settings.SMS_URL ? smsGateway(settings.SMS_URL, settings.SMS_TOKEN) : undefined,
  identityProviders: settings.OIDC_PROVIDERS.map(openIdProvider),
  ...pushServices(settings),
  ...lensServices(settings),
  ...shopServices(),
  ...stylistChatServices(settings),
  ...tryOnServices(settings),
});
