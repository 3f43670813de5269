import type { BrowserContext, FileChooser, Locator, Page } from '@playwright/test';
import { once } from 'es-toolkit';
import type { SignedIn } from '@pleat/core/api/auth';
import { apiUrlKey, cameraDeniedKey, sessionKey } from '../../../dev/browser/storageKeys.ts';

/** Stores a value before the app starts, unless the app has stored its own since. */
const preset = (context: BrowserContext, key: string, value: string) =>
  context.addInitScript(
    (entry) => {
      if (location.protocol === 'http:' && !localStorage.getItem(entry.key))
        localStorage.setItem(entry.key, entry.value);
    },
    { key, value },
  );

/** Treats a page, alone in its browser context, as one phone. */
export const asPhone = async (page: Page, apiUrl: string) => {
  const context = page.context();
  await preset(context, apiUrlKey, apiUrl);

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    // The crash screen catches a failed render, which the page itself then never sees.
    if (/^Reported:.*during: render/s.test(message.text())) errors.push(message.text());
  });

  // Only the server is cut off. The page stays reachable, as an installed app needs no network to start.
  // The route is never removed, since a request caught in it at that moment could be left hanging.
  let offline = false;
  const intercept = once(() =>
    context.route(`${apiUrl}/**`, (route) => (offline ? route.abort('internetdisconnected') : route.fallback())),
  );
  const announceNetworkChange = () => page.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`);

  return {
    page,
    errors,
    /** Call it before the first `goto`. */
    signInAs: ({ token, user }: SignedIn) =>
      preset(context, sessionKey(apiUrl), JSON.stringify({ status: 'signedIn', token, user })),
    goOffline: async () => {
      offline = true;
      await intercept();
      await announceNetworkChange();
    },
    goOnline: async () => {
      offline = false;
      await announceNetworkChange();
    },
    /** Quits the app and opens it again, at the same screen unless a path is given. Offline stays offline. */
    restart: (path?: string) => (path ? page.goto(path) : page.reload()),
    denyCamera: () => page.evaluate((key) => localStorage.setItem(key, 'yes'), cameraDeniedKey),
    /** Taps a control that opens the camera or the gallery, and chooses the files. */
    choosePhotos: async (control: Locator, files: Parameters<FileChooser['setFiles']>[0]) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await chooser.setFiles(files);
    },
  };
};
export type Phone = Awaited<ReturnType<typeof asPhone>>;
