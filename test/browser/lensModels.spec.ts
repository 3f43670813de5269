import { lensFiles } from '@pleat/server/lens/networks/files';
import { lensServices } from '@pleat/server/lens/services';
import { readModelSettings } from '@pleat/server/models/settings';
import sharp from 'sharp';
import { lacksWeights, needingWeights } from '../support/modelWeights.ts';
import { lacksSharedData, needingSharedData, sharedData } from '../support/sharedData.ts';
import { expect, test } from './harness/fixtures.ts';
import { confirmTopAndBottom, importPhotos } from './harness/lens.ts';

test.skip(lacksSharedData || lacksWeights(lensFiles));
test.use({ serverOptions: { services: lensServices(readModelSettings()) } });

const title = 'Acceptance 2: the real models find two real garments in one photo';

test(needingSharedData(needingWeights(lensFiles, title)), async ({ phone, member }) => {
  test.slow();
  await expect.poll(async () => (await member.get('/health')).body.capabilities.lens).toBe('ready');
  const garments = ['wardrobe/blue-chambray-shirt.jpg', 'wardrobe/dark-skinny-jeans.jpg'].map((file) =>
    sharp(sharedData(file)).resize(400, 533).toBuffer(),
  );
  await importPhotos(phone, [
    await sharp(await Promise.all(garments), { join: { across: 2 } })
      .jpeg()
      .toBuffer(),
  ]);
  await confirmTopAndBottom(phone);
});
