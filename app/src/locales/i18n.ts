import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './english.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text, so escaping would show as entities.
  interpolation: { escapeValue: false },
});

// `{{at, time}}` follows the phone's 24-hour switch, which the language alone doesn't tell.
i18n.services.formatter?.add('time', (at: Date | string) =>
  dayjs(at).format(getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm A'),
);
