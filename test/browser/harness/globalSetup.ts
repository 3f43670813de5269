import { exportWebApp, serveWebApp } from './webApp.ts';

export default async () => {
  if (!process.env.SKIP_EXPORT) await exportWebApp();
  const { url, stop } = await serveWebApp();
  // Workers inherit the environment.
  process.env.WEB_APP_URL = url;
  return stop;
};
