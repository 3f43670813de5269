import { plainPhoto } from '../support/apiClient.ts';
import { cannedJeans, cannedShirt, cannedVision } from '../support/cannedVision.ts';
import { button, givePieces, storedPieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';
import { confirmTopAndBottom, importPhotos } from './harness/lens.ts';

const vision = cannedVision();
test.use({ serverOptions: { services: { vision } } });
test.beforeEach(() => {
  Object.assign(vision, { answer: () => [cannedShirt], current: { state: 'ready', progress: 1 } });
});

test('Acceptance 2: a photo with two garments gives two pieces, each under its category', async ({ phone, member }) => {
  vision.answer = () => [cannedShirt, cannedJeans];
  await importPhotos(phone, [await plainPhoto()]);
  await confirmTopAndBottom(phone);
  await expect.poll(() => storedPieces(member)).toHaveLength(2);
});

test('after a restart, the review leaves a repeat unticked and has an unsure item completed', async ({
  page,
  phone,
  member,
}) => {
  vision.answer = () => [cannedShirt, { colors: ['red'] }];
  await importPhotos(phone, [await plainPhoto(), await plainPhoto()]);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await phone.restart('/closet');
  await button(page, 'Review: 4 pieces to review').click();
  await expect(page.getByText('Possible repeat')).toHaveCount(2);
  await button(page, 'Drop: Unnamed piece').click();
  await expect(page.getByText('Needs a category')).toHaveCount(1);

  await button(page, /^Edit Unnamed piece/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Black-trimmed skirt');
  await button(page, 'Add to closet').click();
  await page.getByRole('switch', { name: 'Remove backgrounds' }).click();
  await button(page, 'Add 1 piece').click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect
    .poll(async () => (await storedPieces(member)).sort((a, b) => a.name.localeCompare(b.name)))
    .toMatchObject([
      { category: 'bottom', colors: ['red'], showCutout: true },
      { name: cannedShirt.name, showCutout: false },
    ]);
});

test('without the lens the app says so first, and a typed name is enough to add a piece', async ({
  page,
  phone,
  member,
}) => {
  vision.current = { state: 'unavailable', progress: 0 };
  await page.goto('/add');
  await expect(page.getByText('This server can’t read photos')).toBeVisible();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() };
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), [photo, photo]);

  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Navy tank top');
  await button(page, 'Add, then 1 more').click();
  await expect(button(page, 'Add to closet')).toBeVisible();
  await expect.poll(() => storedPieces(member)).toMatchObject([{ category: 'top', colors: ['navy'] }]);
});

test('a cutout is made later though the member leaves the page, and turning it off shows the intact photo', async ({
  page,
  member,
}) => {
  const [{ imageUrl }] = await givePieces(member, [{ name: 'White shirt' }]);
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  vision.answer = () => answered.then(() => [cannedShirt]);
  await page.goto('/closet');
  await tile(page, 'White shirt').click();
  await button(page, 'Make cutout').click();
  await button(page, 'Back').click();
  await tile(page, 'White shirt').click();
  await expect(page.getByText('Removing the background')).toBeVisible();
  answer();
  await page.getByRole('switch', { name: 'Remove background', checked: true }).click();
  await expect
    .poll(() => storedPieces(member))
    .toMatchObject([{ imageUrl, showCutout: false, cutoutUrl: expect.stringMatching(/^\/media\//) }]);
});
