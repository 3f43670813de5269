import type { ProfileFields } from '@pleat/core/records/profile';
import type { Laundry, Occasion, Season } from '@pleat/core/vocabulary/terms';
import { menswear } from './menswear.ts';
import { allYear, coldDays, notSummer, summer, warmDays, type SamplePiece } from './samplePiece.ts';
import { womenswear } from './womenswear.ts';

/** A look with a name is saved as an outfit. One without appears only in the history, as loose pieces. */
export type SampleLook = { name: string | null; occasion: Occasion; seasons: Season[]; pieceNames: string[] };

export type SampleAccount = {
  pieces: SamplePiece[];
  profile: Partial<ProfileFields>;
  looks: SampleLook[];
  /** By piece name. None of these is in a saved outfit, so every planned day can be worn as it is. */
  laundry: Record<string, Laundry>;
};

const look = (name: string | null, occasion: Occasion, seasons: Season[], pieces: string): SampleLook => ({
  name,
  occasion,
  seasons,
  pieceNames: pieces.split(', '),
});

export type SampleName = 'womenswear' | 'menswear';

export const sampleAccounts: Record<SampleName, SampleAccount> = {
  womenswear: {
    pieces: womenswear,
    profile: {
      wearPreference: 'womenswear',
      styleTags: ['classic', 'minimal', 'romantic'],
      likedColors: ['navy', 'cream', 'green'],
      avoidColors: ['purple'],
      fits: ['regular', 'loose'],
      goals: 'Wear more of what I own, and get dressed for work in five minutes.',
      homeCity: 'New York City',
      lat: 40.71,
      lon: -74.01,
    },
    looks: [
      look(
        'Pleats and silk',
        'work',
        allYear,
        'Bow blouse, Pleated midi skirt, Tan loafers, Top-handle bag, Gold pendant',
      ),
      look(
        'Saturday market',
        'casual',
        notSummer,
        'Breton top, Straight jeans, Trench coat, Red ballet flats, Canvas tote',
      ),
      look('Garden party', 'party', warmDays, 'Floral wrap dress, Black pumps, Black clutch, Gold pendant'),
      look(
        'Walk in the rain',
        'outdoors',
        notSummer,
        'Mustard cable knit, Straight jeans, Olive puffer, Green rain boots',
      ),
      look('Seaside', 'beach', summer, 'Gingham sundress, Leather sandals, Straw hat, Canvas tote'),
      look('Big meeting', 'work', allYear, 'Poplin shirt, Navy pencil skirt, Navy blazer, Black pumps, Top-handle bag'),
      look(
        'Cold commute',
        'work',
        coldDays,
        'Black turtleneck, Black trousers, Charcoal wool coat, Black Chelsea boots, Check scarf',
      ),
      look('Dinner out', 'date', allYear, 'Silk camisole, Black trousers, Black pumps, Black clutch, Gold pendant'),
      look(null, 'work', allYear, 'Polka dot blouse, Straight jeans, Red ballet flats, Top-handle bag'),
      look(null, 'work', coldDays, 'Ribbed knit dress, Charcoal wool coat, Black Chelsea boots, Top-handle bag'),
      look(null, 'work', warmDays, 'Poplin shirt, Linen trousers, Tan loafers, Canvas tote, Amber sunglasses'),
      look(null, 'work', allYear, 'Black sheath dress, Black pumps, Gold pendant'),
      look(null, 'casual', allYear, 'White tee, Sage cardigan, Straight jeans, White sneakers'),
      look(null, 'sport', allYear, 'Training tank, Grey hoodie, Black leggings, Running shoes'),
    ],
    laundry: { 'Polka dot blouse': 'dirty', 'Sage cardigan': 'in_wash' },
  },
  menswear: {
    pieces: menswear,
    profile: {
      wearPreference: 'menswear',
      styleTags: ['classic', 'relaxed', 'preppy'],
      likedColors: ['navy', 'olive', 'tan'],
      avoidColors: ['purple'],
      fits: ['regular'],
      goals: 'Look put together at the office without wearing a suit every day.',
      homeCity: 'Chicago',
      lat: 41.85,
      lon: -87.65,
    },
    looks: [
      look(
        'Office regular',
        'work',
        allYear,
        'Blue oxford shirt, Stone chinos, Burgundy loafers, Leather briefcase, Field watch',
      ),
      look(
        'Sunday coffee',
        'casual',
        coldDays,
        'Cream cable knit, Indigo jeans, Camel overcoat, Brown Chelsea boots, Tartan scarf',
      ),
      look(
        'Trail day',
        'outdoors',
        notSummer,
        'Flannel shirt, Olive cargo trousers, Navy puffer, Hiking boots, Mustard beanie',
      ),
      look(
        'The good suit',
        'formal',
        allYear,
        'White dress shirt, Charcoal suit trousers, Charcoal suit jacket, Black oxfords, Dotted silk tie',
      ),
      look('Lakeside', 'beach', summer, 'Pink linen shirt, Tan shorts, Brown sandals, Black sunglasses'),
      look('Tweed and navy', 'work', notSummer, 'Navy turtleneck, Stone chinos, Tweed blazer, Brown Chelsea boots'),
      look('Weekend away', 'travel', allYear, 'White tee, Indigo jeans, Olive bomber, White sneakers, Canvas backpack'),
      look('Warm day at work', 'work', warmDays, 'Green polo, Stone chinos, White sneakers, Brown belt'),
      look(null, 'work', allYear, 'White dress shirt, Navy trousers, Black oxfords, Leather briefcase, Field watch'),
      look(null, 'work', allYear, 'Blue oxford shirt, Indigo jeans, Brown Chelsea boots, Brown belt'),
      look(null, 'casual', allYear, 'Striped tee, Rust sweatshirt, Indigo jeans, White sneakers'),
      look(null, 'sport', coldDays, 'Running tank, Grey hoodie, Black joggers, Running shoes'),
      look(null, 'sport', warmDays, 'Running tank, Running shorts, Running shoes'),
    ],
    laundry: { 'Striped tee': 'dirty', 'Rust sweatshirt': 'dirty', 'Navy trousers': 'in_wash' },
  },
};
