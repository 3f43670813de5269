import { arrange } from '@pleat/core/canvas/layouts';
import { mapValues, range } from 'es-toolkit';
import { button, givePieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';
import { board, boxOf, colorAt, givePrimaryColors, onBoard, saveCanvas, storedOutfits } from './harness/outfits.ts';

test.use({ hasTouch: true });

const openWith = async (page, pieces) => {
  await page.goto(`/canvas?pieceIds=${pieces.map(({ id }) => id).join()}`);
  await expect(onBoard(page)).toHaveCount(pieces.length);
};

/** Where a piece is drawn, in fractions of the board. */
const placeOf = async (page, name) => {
  const [whole, piece] = [await boxOf(board(page)), await boxOf(onBoard(page, name))];
  return {
    x: (piece.centerX - whole.x) / whole.width,
    y: (piece.centerY - whole.y) / whole.height,
    extent: piece.width / whole.width,
  };
};

const expectPlace = (page, name, place) =>
  expect.poll(() => placeOf(page, name)).toMatchObject(mapValues(place, (value) => expect.closeTo(value, 2)));

const dragBy = async (page, target, dx, dy) => {
  const { centerX, centerY } = await boxOf(target);
  await page.mouse.move(centerX, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + dx, centerY + dy, { steps: 12 });
  await page.mouse.up();
};

/** Two fingers that part to three times their distance while they turn 45° clockwise. */
const spreadAndTwist = async (page, target) => {
  const { centerX, centerY } = await boxOf(target);
  const fingers = (progress) =>
    [1, -1].map((side, id) => {
      const [reach, angle] = [side * 40 * (1 + 2 * progress), (progress * Math.PI) / 4];
      return { id, x: centerX + reach * Math.cos(angle), y: centerY + reach * Math.sin(angle) };
    });
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(0) });
  for (const step of range(1, 21))
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(step / 20) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

test('a look arranged by mouse and fingers is saved offline with its cover, and is the same on a smaller screen', async ({
  page,
  member,
  phone,
  openPhone,
}) => {
  const pieces = await givePrimaryColors(member);
  const [shirtBefore, jeansBefore, bootsBefore] = arrange(pieces);
  await page.goto('/outfits');
  await button(page, 'Build your first outfit').click();
  await expect(button(page, 'Save outfit')).toBeDisabled();
  await button(page, 'Add pieces').click();
  for (const { name } of pieces) await page.getByRole('checkbox', { name }).locator('img').click();
  await button(page, 'Done').click();
  await phone.goOffline();

  await dragBy(page, onBoard(page, 'Green boots'), 0, 150);
  await spreadAndTwist(page, onBoard(page, 'Red shirt'));
  const { centerX, centerY } = await boxOf(onBoard(page, 'Blue jeans'));
  await page.touchscreen.tap(centerX, centerY + 80);
  await expect(page.getByRole('radio', { name: 'Blue jeans' })).toBeChecked();
  await page.getByTestId('resize-handle').hover();
  await dragBy(page, page.getByTestId('resize-handle'), -50, -50);

  await button(page, 'Save outfit').click();
  const places = await Promise.all(pieces.map(({ name }) => placeOf(page, name)));
  await page.getByRole('textbox', { name: 'Name' }).fill('Primary colours');
  await page.getByRole('radio', { name: 'Party' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Primary colours' })).toBeVisible();
  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(() => storedOutfits(member))
    .toMatchObject([{ name: 'Primary colours', occasion: 'party', coverUrl: expect.any(String) }]);
  const [{ items, coverUrl }] = await storedOutfits(member);
  const [shirt, jeans, boots] = items;
  // A gesture is recognised only after its first stretch, so these fall a little short of the input.
  expect(boots.y - bootsBefore.y).toBeCloseTo(0.3, 1);
  expect(shirt.scale / shirtBefore.scale).toBeGreaterThan(1.5);
  expect(Math.abs(shirt.rotation - 45)).toBeLessThan(10);
  expect(jeans.scale / jeansBefore.scale).toBeCloseTo(0.58, 1);
  const cover = (await member.get(coverUrl)).body;
  const seen = await Promise.all([...items, bootsBefore].map((place) => colorAt(cover, place)));
  expect(seen).toEqual(['red', 'blue', 'green', 'none']);

  const { page: small } = await openPhone(member);
  await small.setViewportSize({ width: 320, height: 568 });
  await small.goto('/outfits');
  await tile(small, 'Primary colours').click();
  await button(small, 'Edit on the canvas').click();
  for (const [index, { name }] of pieces.entries()) await expectPlace(small, name, places[index]);
});

test('React renders nothing while a piece follows the pointer', async ({ page, member }) => {
  await page.addInitScript(`
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => commits++ };
  `);
  await openWith(page, await givePieces(member, [{ name: 'Shirt' }]));
  const { centerX, centerY } = await boxOf(onBoard(page, 'Shirt'));
  await page.mouse.move(centerX, centerY);
  await page.mouse.down();

  // Pictures and the first sync may still be arriving, so the drag goes on until they have.
  await expect(async () => {
    await page.evaluate('commits = 0');
    for (const dy of [100, -100]) await page.mouse.move(centerX, centerY + dy, { steps: 15 });
    await expect.poll(async () => (await placeOf(page, 'Shirt')).y).toBeLessThan(0.35);
    expect(await page.evaluate('commits')).toBe(0);
  }).toPass();
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.mouse.up();
  await expect(button(page, 'Undo')).toBeEnabled();
  expect(await page.evaluate('commits')).toBeGreaterThan(0);
});

test('buttons do what fingers do, every step can be undone, and leaving asks first', async ({ page, member }) => {
  const pieces = await givePrimaryColors(member);
  const [{ x, y, scale, pieceId }] = arrange(pieces, 'column');
  await openWith(page, pieces);
  await button(page, 'Column').click();
  await button(page, 'Grid').click();
  await button(page, 'Undo').click();
  await expectPlace(page, 'Red shirt', { x, y });

  await page.getByRole('radio', { name: 'Red shirt' }).click();
  for (const name of ['Move right', 'Make larger', 'Rotate left', 'Bring to front', 'Remove from the board'])
    await button(page, name).click();
  await expect(onBoard(page)).toHaveCount(2);
  for (const name of ['Undo', 'Undo', 'Redo', 'Back', 'Keep editing']) await button(page, name).click();
  await saveCanvas(page);

  const shirt = { pieceId, x: expect.closeTo(x + 0.03), scale: expect.closeTo(scale * 1.1), rotation: -15, z: 2 };
  await expect
    .poll(() => storedOutfits(member))
    .toMatchObject([{ name: 'Red shirt + Blue jeans', items: [{}, {}, shirt] }]);
});

test('an outfit is saved although its cover cannot be captured', async ({ page, member }) => {
  await openWith(page, await givePieces(member, [{ name: 'Shirt' }]));
  await page.evaluate(`void (HTMLCanvasElement.prototype.toDataURL = () => { throw new Error('Out of memory') })`);
  await saveCanvas(page);
  await expect.poll(() => storedOutfits(member)).toMatchObject([{ name: 'Shirt', coverUrl: null }]);
});

test('an AI look opens on the canvas already arranged', async ({ page, member }) => {
  const pieces = await givePrimaryColors(member);
  await page.goto('/ai-outfit');
  await button(page, 'Get looks').click();
  await button(page, 'Open in canvas').click();
  await saveCanvas(page);
  await expect
    .poll(() => storedOutfits(member))
    .toMatchObject([{ source: 'ai', occasion: 'casual', items: arrange(pieces) }]);
});

test('of 400 pieces, numbers 51 and 400 are both on the canvas after reopening', async ({ page, member, phone }) => {
  await givePieces(
    member,
    range(1, 401).map((number) => ({ name: `Piece ${number}` })),
  );
  await page.goto('/canvas');
  await button(page, 'Add pieces').click();
  await page.getByRole('checkbox', { name: 'Piece 400' }).click();
  const [first, below] = await Promise.all(
    ['Piece 400', 'Piece 397'].map((name) => boxOf(page.getByRole('checkbox', { name }))),
  );
  await page.mouse.wheel(0, Math.floor((400 - 51) / 3) * (below.y - first.y));
  await page.getByRole('checkbox', { name: 'Piece 51' }).click();
  await button(page, 'Done').click();
  await saveCanvas(page);

  await phone.restart();
  await button(page, 'Edit on the canvas').click();
  for (const name of ['Piece 51', 'Piece 400']) await expect(onBoard(page, name).locator('img').last()).toBeVisible();
});
