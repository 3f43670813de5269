import { modelPath } from '../../models/modelFile.ts';
import { type Dino, openDino } from './dino.ts';
import { dinoFile, samFile, siglipFile } from './files.ts';
import { openProducts, type Products } from './products.ts';
import { openSam, type Sam } from './sam.ts';
import type { OpenSession } from './session.ts';
import { openSiglip, type Siglip } from './siglip.ts';

/** DINOv2 says where the clothes are, SAM outlines them, and SigLIP says what they are. */
export type Networks = { dino: Dino; sam: Sam; siglip: Siglip; products: Products };

export const openNetworks = async (folder: string, open: OpenSession): Promise<Networks> => ({
  siglip: await openSiglip(modelPath(folder, siglipFile), open),
  sam: await openSam(modelPath(folder, samFile), open),
  dino: await openDino(modelPath(folder, dinoFile), open),
  products: await openProducts(open),
});
