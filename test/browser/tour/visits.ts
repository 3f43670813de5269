import type { Page } from '@playwright/test';
import { localDay } from '@pleat/core/dates';
import { drawGarment } from '../../../dev/garments/drawGarment.ts';
import { womenswear } from '../../../dev/seed/womenswear.ts';
import { button } from '../harness/closet.ts';
import type { Phone } from '../harness/phone.ts';

/** The start of the name of a control to tap, or something else to do. */
export type Step = string | ((page: Page, phone: Phone) => Promise<unknown>);
export type Visit = [route: string, params?: object, ...steps: Step[]];

const select = (page: Page) => page.getByRole('link').first().click({ delay: 700 });

const search = (text: string) => (page: Page) => page.getByRole('searchbox').last().fill(text);

const addPhoto = async (page: Page, phone: Phone) => {
  const photo = { name: 'top.png', mimeType: 'image/png', buffer: await drawGarment(womenswear[0]) };
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), photo);
  await button(page, 'Add 2 pieces').waitFor();
};

const askStylist = async (page: Page) => {
  await button(page, 'A dinner date on Friday').click();
  await button(page, 'Another look').waitFor();
};

const findSets = async (page: Page) => {
  await page.getByLabel('Budget in USD').fill('200');
  await button(page, 'Find sets').click();
  await page.getByRole('group', { name: 'Set 1' }).waitFor();
};

const refuseEdit = async (page: Page) => {
  const json = { code: 'limit_reached', message: 'A closet holds up to 20,000 pieces.' };
  await page.route(/\/pieces\//, (route) => route.fulfill({ status: 422, json }), { times: 1 });
  await button(page, /favourites$/).click();
  await button(page, 'Review').waitFor();
};

/** Every route, with the steps to its sheets, dialogs and results. `ids` come from `furnishAccount`. */
export const visitsFor = (ids: Record<string, string>): Visit[] => [
  ['Home'],
  ['GetStarted'],
  ['Closet', {}, 'Filter and sort', 'Close', 'Add piece', 'Close', select, 'Laundry'],
  ['Piece', { id: ids.pieces }, 'Category', 'Close', 'Colours', 'Close', 'Currency', 'Close', 'Delete piece', 'Cancel'],
  ['Laundry'],
  ['Outfits', {}, select],
  ['Outfit', { id: ids.outfits }, 'Plan for a day', 'Close', 'Private'],
  ['Canvas', { outfitId: ids.outfits }, 'Add pieces', 'Close', (page) => page.getByRole('radio').first().click()],
  ['Canvas', { pieceIds: [ids.pieces] }, 'Save outfit', 'Save'],
  ['Calendar', {}, 'Add to calendar', 'Log today’s look', 'A saved outfit'],
  ['Calendar', { day: localDay(new Date()) }, 'Edit'],
  ['Trip', { id: ids.trips }, 'Add event', 'Close', 'Companions'],
  ['EditTrip', { id: ids.trips }, 'Destination', search('lisbon')],
  ['StyleTrip', { id: ids.trips }, 'Get looks'],
  ['SharedTrip', { id: ids['shared-trips'] }],
  ['AiOutfit', {}, 'Get looks', (page) => page.getByRole('link').first().click()],
  ['StyleWeek', {}, 'Get looks'],
  ['OutfitCheck', { outfitId: ids.outfits }, 'Check this outfit'],
  ['StylistChat', {}, askStylist, 'Swap piece'],
  ['StylistThreads'],
  ['Learned'],
  ['Shopping', {}, findSets],
  ['TryOn', { outfitId: ids.outfits }, 'Change clothes', 'Close', 'Change try-on photo'],
  ['TryOnResult', { id: ids['try-ons'] }],
  ['TryOnHistory'],
  ['Explore', {}, 'Find members', search('left')],
  ['Look', { id: ids.explore }, 'More', 'Report this look'],
  ['Recreate', { id: ids.explore }],
  ['Member', { id: ids.members }],
  ['Follows', { id: ids.members, list: 'followers' }],
  ['Messages'],
  ['Conversation', { id: ids.messages }, 'Add a photo or outfit'],
  ['Profile'],
  ['StyleProfile'],
  ['Settings', {}, 'Export your data', 'Close', 'Delete account'],
  ['Import'],
  ['Blocked'],
  ['Reports'],
  ['Report', { id: ids.reports }, 'Take action', 'Warn'],
  // These two come last, since they leave a notice on other screens.
  ['AddPiece', {}, addPhoto, 'Add another', 'Close', 'Edit'],
  ['Piece', { id: ids.pieces }, refuseEdit, 'Review'],
];
