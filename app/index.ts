import { registerRootComponent } from 'expo';
import { createApp } from './App.tsx';
import { createPhoneDevice } from './src/services/device/phoneDevice.ts';

const device = createPhoneDevice({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
});

registerRootComponent(createApp(device));
