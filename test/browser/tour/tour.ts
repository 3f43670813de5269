import { join } from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { escapeRegExp, kebabCase } from 'es-toolkit';
import { navigationHook } from '../../support/appNavigation.ts';
import type { Phone } from '../harness/phone.ts';
import { faultsOn, settle } from './faults.ts';
import type { Step, Visit } from './visits.ts';

/** These lead back to something that has been seen. */
const waysOut = ['Close', 'Cancel'];

/** Walks through the loaded app and inspects each stop. Call it before the first `goto`. */
export const startTour = async (phone: Phone) => {
  const { page } = phone;
  await page.addInitScript(axe.source);
  await page.addInitScript(navigationHook);
  const seen = new Set<string>();
  let stops = 0;
  let loading = 0;
  page.on('request', () => loading++);
  page.on('requestfinished', () => loading--).on('requestfailed', () => loading--);

  const photograph = async (folder: string, name: string) => {
    await page.waitForTimeout(300);
    await page.screenshot({ path: join(folder, `${String(++stops).padStart(3, '0')}-${kebabCase(name)}.png`) });
  };

  const inspect = async (detail = '') => {
    await settle(page);
    // A forecast or a cover that arrives later can make a list long enough to scroll.
    if (loading > 0) {
      await expect.poll(() => loading, { intervals: [20], timeout: 60_000 }).toBe(0);
      await settle(page);
    }
    const route = await page.evaluate('globalThis.appNavigation?.getCurrentRoute()?.name ?? ""');
    const name = `${route} ${detail}`;
    seen.add(route);
    expect.soft(await faultsOn(page), name).toEqual([]);
    if (process.env.SCREENS_DIR) await photograph(process.env.SCREENS_DIR, name);
  };

  const open = (name: string, params?: object) =>
    page.evaluate(
      (route) => {
        const overTabs = appNavigation.getRootState().routeNames.includes(route.name);
        appNavigation.resetRoot({ routes: [overTabs ? route : { name: 'Tabs', state: { routes: [route] } }] });
      },
      { name, params },
    );

  // A tap is sent as a bare click, since axe would measure the contrast of a control that is still fading back.
  const everyPill = async () => {
    const tabBar = page.getByRole('tab', { name: 'Home' });
    const row = page.getByRole('tablist').filter({ hasNot: tabBar });
    const [opened] = await row.getByRole('tab', { selected: true }).elementHandles();
    for (const pill of await row.getByRole('tab', { selected: false }).elementHandles()) {
      await pill.dispatchEvent('click');
      await inspect(await pill.getAttribute('aria-label'));
    }
    await opened?.dispatchEvent('click');
  };

  const take = async (step: Step) => {
    if (typeof step === 'function') return step(page, phone).then(() => inspect(step.name));
    const name = new RegExp(`^${escapeRegExp(step)}`);
    await page.getByRole('button', { name, disabled: false }).last().dispatchEvent('click');
    if (!waysOut.includes(step)) await inspect(step);
  };

  const visit = async ([route, params, ...steps]: Visit) => {
    const isNew = !seen.has(route);
    await open(route, params);
    await inspect();
    if (isNew) await everyPill();
    for (const step of steps) await take(step);
  };

  return { visit, inspect, seen };
};
