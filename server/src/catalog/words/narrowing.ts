import { mapValues } from 'es-toolkit';
import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import { findPhrases, wordsOf } from '@pleat/core/vocabulary/wording';
import type { Kind, Phrases } from './language.ts';
import { entriesOf } from './lexicon.ts';

/** Words that name no garment alone, but tell which one once its broad kind is known. */
const qualifiers: Partial<Record<Kind, Phrases<Subcategory>>> = {
  top: {
    sweater: 'cashmere, merino',
    shirt: 'oxford, flannel',
    'sports top': 'running, training, gym',
    camisole: 'cami',
  },
  't-shirt': { 'long-sleeve t-shirt': 'long sleeve, long sleeved, longsleeve, l s', 'sports top': 'running, training' },
  sweater: { turtleneck: 'turtleneck, roll neck', hoodie: 'hooded, hoodie', sweatshirt: 'fleece, terry' },
  sweatshirt: { hoodie: 'hooded, hood, kapuze, capucha, cappuccio' },
  trousers: {
    jeans: 'denim, jean, jeans',
    chinos: 'chino',
    'cargo trousers': 'cargo',
    'suit trousers': 'suit, tuxedo',
    joggers: 'jogging, track, sweat, fleece',
    leggings: 'yoga',
  },
  shorts: { 'swim shorts': 'swim, swimming, board', 'sports shorts': 'running, training, gym, cycling, athletic' },
  skirt: { 'mini skirt': 'mini, minirock', 'maxi skirt': 'maxi, long, maxirock', 'pencil skirt': 'pencil' },
  dress: {
    'maxi dress': 'maxi, maxikleid',
    'midi dress': 'midi, midikleid',
    'sheath dress': 'sheath, shift, pencil',
    'sweater dress': 'knit, knitted, cashmere',
    'cocktail dress': 'cocktail, party, sequin',
    gown: 'evening, prom, bridal',
  },
  jacket: {
    'denim jacket': 'denim, trucker',
    'leather jacket': 'leather, biker',
    'bomber jacket': 'bomber, varsity',
    'fleece jacket': 'fleece',
    'puffer coat': 'puffer, padded, insulated',
    raincoat: 'rain, waterproof',
    blazer: 'blazer, tailored',
    'suit jacket': 'tuxedo, suit',
    parka: 'parka',
  },
  coat: {
    'puffer coat': 'puffer, padded, down',
    raincoat: 'rain, waterproof',
    'trench coat': 'trench',
    parka: 'parka',
  },
  shoes: {
    'running shoes': 'running, runner',
    sneakers: 'skate, basketball, training, tennis',
    oxfords: 'oxford, derby, monk',
    flats: 'flat, ballet, ballerina',
    heels: 'heeled, wedge',
    sandals: 'slide',
    'hiking boots': 'hiking',
  },
  sneakers: { 'running shoes': 'running' },
  sandals: { 'heeled sandals': 'heel, heeled, wedge, stiletto' },
  boots: {
    'ankle boots': 'ankle, chelsea, desert, chukka',
    'hiking boots': 'hiking, hiker, walking',
    'rain boots': 'rain, wellington',
    'winter boots': 'snow, winter',
  },
  bag: { 'shoulder bag': 'shoulder, hobo, bucket', 'crossbody bag': 'cross body, messenger, sling, camera' },
  hat: { beanie: 'knit, knitted', 'sun hat': 'straw, bucket, panama, sun', cap: 'trucker, baseball, panel' },
  jewelry: { earrings: 'stud, studs, hoop', bracelet: 'cuff', necklace: 'chain' },
};

const qualifierPhrases: Partial<Record<Kind, Map<string, Kind>>> = mapValues(
  qualifiers,
  (phrases = {}) => new Map(entriesOf(phrases, (kind) => kind)),
);

export const narrowed = (kind: Kind, text: string): Kind => {
  const phrases = qualifierPhrases[kind];
  return (phrases && findPhrases(wordsOf(text), phrases).at(-1)?.value) ?? kind;
};
