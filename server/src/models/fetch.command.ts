import { lensFiles } from '../lens/networks/files.ts';
import { meaningFiles } from '../stylistChat/meaning/files.ts';
import { downloadModelFiles } from './modelSet.ts';
import { readModelSettings } from './settings.ts';

const settings = readModelSettings();
let shownTenths = -1;

try {
  await downloadModelFiles(settings, [...meaningFiles, ...lensFiles], (fraction) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths > shownTenths) console.log(`Downloading models: ${tenths * 10}%`);
    shownTenths = tenths;
  });
  console.log(`The models are in ${settings.MODEL_DIR}, and their checksums match.`);
} catch (error) {
  console.error(`The models could not be downloaded from ${settings.MODEL_HUB_URL}. ${String(error)}`);
  process.exitCode = 1;
}
