import type { ModelFile } from '../../models/modelFile.ts';

export const dinoFile: ModelFile = {
  repo: 'facebook/dinov2-small',
  revision: 'ed25f3a31f01632728cabb09d1542f84ab7b0056',
  file: 'model.safetensors',
  bytes: 88_249_960,
  sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
};

export const samFile: ModelFile = {
  repo: 'facebook/sam2.1-hiera-tiny',
  revision: 'de431c4043854a71d8101e17995dfe596bf101a5',
  file: 'model.safetensors',
  bytes: 155_908_064,
  sha256: '48c14467e5cf9e51870511feb72c89688e82dd74523142c0538b663e193ac2a7',
};

export const siglipFile: ModelFile = {
  repo: 'google/siglip-base-patch16-224',
  revision: '7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed',
  file: 'model.safetensors',
  bytes: 812_672_320,
  sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
};

export const lensFiles = [dinoFile, samFile, siglipFile];
