import { eq } from 'drizzle-orm';
import { users } from '@pleat/server/auth/tables';
import { withSamplePictures } from '../../dev/seed/catalog.ts';
import { routeNames } from '../support/appNavigation.ts';
import { cannedJeans, cannedShirt, cannedVision } from '../support/cannedVision.ts';
import { button } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';
import { furnishAccount, lengthenNames } from './tour/account.ts';
import { startTour } from './tour/tour.ts';
import { visitsFor } from './tour/visits.ts';

const services = {
  vision: cannedVision(() => [cannedShirt, cannedJeans]),
  downloadPicture: withSamplePictures((url) => Promise.reject(new Error(url))),
};
test.use({
  serverOptions: { sampleWeather: true, services },
  viewport: { width: Number(process.env.SCREENS_WIDTH ?? 360), height: 800 },
});

test('every screen passes axe, has 44-point targets and fits a narrow phone', async ({ page, phone, server }) => {
  test.setTimeout(600_000);
  page.setDefaultTimeout(60_000);
  const { member, ids } = await furnishAccount(server);
  await lengthenNames(server);
  const tour = await startTour(phone);

  await page.goto('/');
  await page.getByLabel('Email').fill(member.user.email);
  await tour.inspect('SignIn');
  await button(page, 'Send me a code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await tour.inspect('SignIn code');
  await page.getByLabel('Sign-in code').fill(await server.mailbox.codeFor(member.user.email));
  await page.getByRole('heading', { name: 'Coming up' }).waitFor();

  const routes = await routeNames(page);
  for (const visit of visitsFor(ids)) await tour.visit(visit);
  const unseen = routes.filter((name) => !tour.seen.has(name));
  expect.soft(unseen, 'Routes that tour/visits.ts lacks').toEqual([]);

  // Without its id, this screen throws.
  await page.evaluate(`appNavigation.resetRoot({ routes: [{ name: 'Piece' }] })`);
  await button(page, 'Start again').waitFor();
  await tour.inspect('Crash');
  expect(phone.errors.splice(0)).toHaveLength(1);

  await server.db.update(users).set({ suspended: true }).where(eq(users.id, member.user.id));
  await phone.restart('/');
  await button(page, 'Check again').waitFor();
  await tour.inspect('Suspended');
});
