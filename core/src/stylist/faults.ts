import { orderBy, uniq } from 'es-toolkit';
import type { Garment } from './garment.ts';
import { categoriesLacking, nameLack } from './missing.ts';
import { notesOn } from './notes.ts';
import { pairsOf } from './pairMap.ts';
import { canBeWornTogether } from './rules.ts';
import { mention, say } from './say.ts';
import { clashes, convention } from './score/harmony.ts';
import { discomfort } from './score/weather.ts';
import type { Scorer } from './scorer.ts';

type Fault = { cost: number; text: () => string };

const clashNames = Object.keys(clashes) as (keyof typeof clashes)[];

const pairFaults = ({ stylist }: Scorer, a: Garment, b: Garment): Fault[] => {
  const values = { a: mention(a), b: mention(b) };
  if (!stylist.allows(a, b))
    return [{ cost: 3, text: () => say(canBeWornTogether(a, b) ? 'fault.banned' : 'fault.spot', values) }];
  const faults = [
    ...clashNames.map((name) => ({ cost: clashes[name](a, b), text: () => say(`fault.${name}`, values) })),
    { cost: -convention(a, b), text: () => say('fault.convention', values) },
  ];
  return orderBy(faults, ['cost'], ['desc']).slice(0, 1);
};

const pieceFaults = ({ stylist, climate }: Scorer, garment: Garment): Fault[] => {
  const piece = mention(garment);
  const degrees = climate ? discomfort(garment, climate) : 0;
  const avoided = garment.colors.find((color) => stylist.profile.avoidColors.includes(color));
  return [
    { cost: 0.12 * Math.abs(degrees), text: () => say(degrees > 0 ? 'fault.warm' : 'fault.cold', { piece }) },
    ...(avoided ? [{ cost: 2, text: () => say('fault.avoided', { piece, color: say(`color.${avoided}`) }) }] : []),
  ];
};

/** What holds a look back, the worst first. It speaks only of the clothes. */
export const faultsOf = (scorer: Scorer, look: Garment[], isPhoto = false): string[] => {
  const lacking = categoriesLacking(look);
  const faults = [
    ...pairsOf(look).flatMap(([a, b]) => pairFaults(scorer, a, b)),
    ...look.flatMap((garment) => pieceFaults(scorer, garment)),
  ];
  return uniq([
    ...(lacking.length > 0 ? [say(isPhoto ? 'fault.unseen' : 'fault.lack', { lack: nameLack(lacking) })] : []),
    ...orderBy(
      faults.filter(({ cost }) => cost >= 0.5),
      ['cost'],
      ['desc'],
    )
      .slice(0, 3)
      .map(({ text }) => text()),
    ...notesOn(scorer, look),
  ]);
};
