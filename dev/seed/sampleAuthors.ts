import type { Occasion, StyleTag, WearPreference } from '@pleat/core/vocabulary/terms';
import { menswear } from './menswear.ts';
import type { SamplePiece } from './samplePiece.ts';
import { womenswear } from './womenswear.ts';

export type SampleAuthor = {
  handle: string;
  wearPreference: WearPreference;
  /** The sample closet that their pieces are taken from. */
  closet: SamplePiece[];
  looks: [name: string, occasion: Occasion, styleTags: StyleTag[], pieceNames: string][];
};

// Each author wears a few pieces in several ways, since every picture adds to the first start's wait.
export const sampleAuthors: SampleAuthor[] = [
  {
    handle: 'left.bank.basics',
    wearPreference: 'womenswear',
    closet: womenswear,
    looks: [
      ['Stripes and a trench', 'casual', ['classic'], 'Breton top, Black trousers, Trench coat, Red ballet flats'],
      [
        'Rust pleats',
        'work',
        ['classic', 'preppy'],
        'Black turtleneck, Pleated midi skirt, Tan loafers, Top-handle bag',
      ],
      ['All black, red shoes', 'date', ['minimal', 'edgy'], 'Black turtleneck, Black trousers, Red ballet flats'],
    ],
  },
  {
    handle: 'soft.tailoring',
    wearPreference: 'menswear',
    closet: menswear,
    looks: [
      [
        'Camel over navy',
        'work',
        ['classic', 'minimal'],
        'Navy turtleneck, Indigo jeans, Camel overcoat, Brown Chelsea boots',
      ],
      ['Library tweed', 'work', ['preppy'], 'Blue oxford shirt, Stone chinos, Tweed blazer, Burgundy loafers'],
      ['Friday oxford', 'casual', ['classic', 'relaxed'], 'Blue oxford shirt, Indigo jeans, Burgundy loafers'],
    ],
  },
  {
    handle: 'wildflower.rail',
    wearPreference: 'womenswear',
    closet: womenswear,
    looks: [
      ['Meadow picnic', 'casual', ['boho', 'romantic'], 'Floral wrap dress, Leather sandals, Straw hat, Canvas tote'],
      ['Gingham and denim', 'casual', ['boho', 'relaxed'], 'Gingham sundress, Denim jacket, Leather sandals'],
      ['Opening night', 'party', ['glam', 'romantic'], 'Burgundy gown, Black pumps, Gold pendant'],
    ],
  },
  {
    handle: 'offduty.layers',
    wearPreference: 'unisex',
    closet: menswear,
    looks: [
      [
        'Rust and cargo',
        'casual',
        ['streetwear'],
        'Rust sweatshirt, Olive cargo trousers, White sneakers, Mustard beanie',
      ],
      [
        'Trailhead',
        'outdoors',
        ['relaxed', 'sporty'],
        'Flannel shirt, Olive cargo trousers, Navy puffer, Hiking boots',
      ],
      [
        'First train',
        'travel',
        ['sporty', 'streetwear'],
        'Rust sweatshirt, Black joggers, Navy puffer, White sneakers',
      ],
    ],
  },
];
