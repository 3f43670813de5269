import type { Page } from '@playwright/test';

/** Waits until nothing loads, moves or changes any more. */
export const settle = (page: Page) =>
  page.waitForFunction(
    () => {
      const { innerHTML } = document.body;
      const unchanged = innerHTML === globalThis.lastSeen;
      globalThis.lastSeen = unchanged ? undefined : innerHTML;
      const waiting = document.querySelector('[aria-busy=true], [role=progressbar]:not([aria-valuenow])');
      return unchanged && !waiting && document.getAnimations().every(({ playState }) => playState !== 'running');
    },
    undefined,
    { polling: 50 },
  );

const accessFaults = async () => {
  const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
};

const layoutFaults = () => {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map((role) => `[role=${role}]`);
  const controls = [...document.querySelectorAll(`${roles}, a, button, input, textarea`)];
  const texts = [...document.querySelectorAll('div[dir=auto], h1')];
  const nameOf = (element) => `“${element.ariaLabel ?? element.textContent}”`;
  const scrollsSideways = (element) =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const small = controls
    .filter((control) => control.checkVisibility())
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.99 ? `${nameOf(control)} is only ${width} × ${height}` : [];
    });
  const overflowing = [...controls, ...texts].flatMap((element) => {
    const { left, right } = element.getBoundingClientRect();
    const outside = left < -0.5 || right > innerWidth + 0.5;
    return outside && !scrollsSideways(element.parentElement) ? `${nameOf(element)} runs off the side` : [];
  });
  return [...small, ...overflowing, ...(document.body.scrollWidth > innerWidth ? ['The page is too wide'] : [])];
};

/** What axe holds serious or critical, controls under 44 points, and whatever runs off the side. */
export const faultsOn = async (page: Page): Promise<string[]> => [
  ...(await page.evaluate(accessFaults)),
  ...(await page.evaluate(layoutFaults)),
];
