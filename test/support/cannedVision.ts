import { createHash } from 'node:crypto';
import type { Vision } from '@pleat/server/lens/services';
import type { SeenItem, Sighting, VisionRequest } from '@pleat/server/lens/sighting';
import { packVector, unit } from '@pleat/server/lens/vectors';
import type { ModelStatus } from '@pleat/server/models/modelSet';
import { drawPreview } from '@pleat/server/tryon/preview/drawPreview';
import type { Fitting } from '@pleat/server/tryon/preview/preview';
import { cannedBody } from './cannedBody.ts';

type Canned = Partial<SeenItem>;
type Answer = (request: VisionRequest, signal?: AbortSignal) => Canned[] | Promise<Canned[]>;

export const cannedShirt: Canned = {
  name: 'Navy striped shirt',
  category: 'top',
  subcategory: 'shirt',
  colors: ['navy', 'white'],
  pattern: 'stripe',
};
export const cannedJeans: Canned = {
  name: 'Blue jeans',
  category: 'bottom',
  subcategory: 'jeans',
  colors: ['blue'],
  pattern: 'solid',
};

const everything: SeenItem['shape'] = { frame: [0, 0, 1, 1], mask: { width: 1, height: 1, data: Float32Array.of(1) } };

const itemFrom = ({ photo, pictures }: VisionRequest, canned: Canned): SeenItem => {
  const hash = createHash('sha512')
    .update(photo)
    .update(canned.name ?? '')
    .digest();
  return {
    name: '',
    category: null,
    subcategory: null,
    colors: [],
    pattern: null,
    seasons: [],
    confidence: 0.99,
    box: [0.1, 0.1, 0.8, 0.8],
    fromPerson: false,
    shape: everything,
    signature: packVector(unit(Float32Array.from(hash, (byte) => byte - 127.5))),
    pictures: pictures ? { crop: photo, cutout: photo } : undefined,
    ...canned,
  };
};

/**
 * A lens with no models, for `startTestServer({ services: { vision } })`. `answer`, `current` and `findBody` may be
 * changed at any time. The same item in the same photo counts as a repeat.
 */
export const cannedVision = (answer: Answer = () => [cannedShirt]) => {
  const vision = {
    answer,
    current: { state: 'ready', progress: 1 } as ModelStatus,
    requests: [] as VisionRequest[],
    status: (): ModelStatus => vision.current,
    prepare: async () => {},
    stop: () => {},
    findBody: (async () => cannedBody()) as Fitting['findBody'],
    drawPreview: drawPreview as Fitting['drawPreview'],
    call: async (request: VisionRequest, signal?: AbortSignal): Promise<Sighting> => {
      vision.requests.push(request);
      const items = (await vision.answer(request, signal)).map((canned) => itemFrom(request, canned));
      return { items, person: items.some(({ fromPerson }) => fromPerson) ? everything : null };
    },
  };
  return vision satisfies Vision;
};
