import type { Page } from '@playwright/test';

type State = { routeNames: string[]; routes: { state?: State }[] };
export type AppNavigation = {
  navigate: (name: string, params?: object) => void;
  goBack: () => void;
  resetRoot: (state: { routes: { name: string }[] }) => void;
  getRootState: () => State;
  getCurrentRoute: () => { name: string; params?: Record<string, string> };
};
declare const appNavigation: AppNavigation;

/**
 * An init script that gives the page the global `appNavigation`.
 * React Navigation offers its container to developer tools under this name.
 */
export const navigationHook = 'REACT_NAVIGATION_DEVTOOLS = { set: (container) => (appNavigation = container) }';

export const routeNames = async (page: Page): Promise<string[]> => {
  const root = await page.evaluate(() => appNavigation.getRootState());
  return [...(root.routes[0]?.state?.routeNames ?? []), ...root.routeNames.filter((name) => name !== 'Tabs')];
};
