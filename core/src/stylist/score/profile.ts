import { clamp, uniq } from 'es-toolkit';
import { opinionOf } from '../../vocabulary/marks.ts';
import { styleOpinions, wearOpinions } from '../../vocabulary/styles.ts';
import type { StyleTag } from '../../vocabulary/terms.ts';
import type { Garment } from '../garment.ts';
import type { StyleProfile } from '../wardrobe.ts';
import { readWishes, type Wishes } from '../wishes.ts';

/** A member's style profile, with the style asked for this time. */
export type Preferences = Wishes & { profile: StyleProfile; styleWeight: number };

export const preferencesOf = (profile: StyleProfile, style: string): Preferences => {
  const asked = readWishes(style);
  const standing = readWishes(`${profile.fitNotes}. ${profile.goals}`);
  const hasAskedStyle = asked.styles.length > 0;
  return {
    profile,
    styles: hasAskedStyle ? asked.styles : uniq([...profile.styleTags, ...standing.styles]),
    styleWeight: hasAskedStyle ? 1.4 : 0.7,
    aims: [...standing.aims, ...asked.aims],
    leanings: [...standing.leanings, ...asked.leanings],
  };
};

export const styleFit = (garment: Garment, style: StyleTag): number =>
  garment.tags.includes(style) ? 1 : clamp(opinionOf(styleOpinions[style], garment.marks), -1, 1);

const colorFit = ({ colors }: Garment, { likedColors, avoidColors }: StyleProfile): number => {
  const avoidedAt = colors.findIndex((color) => avoidColors.includes(color));
  if (avoidedAt >= 0) return avoidedAt === 0 ? -3.5 : -2;
  return colors.some((color) => likedColors.includes(color)) ? 0.8 : 0;
};

const cutFit = ({ marks }: Garment, { fits }: StyleProfile): number => {
  const cut = marks.find((mark) => mark === 'fitted' || mark === 'loose');
  if (!cut || fits.length === 0) return 0;
  return fits.includes(cut) ? 0.4 : -0.5;
};

const aimFit = (garment: Garment, { aims }: Preferences): number =>
  (aims.includes('smarter') ? 0.4 * (garment.formality - 3) : 0) +
  (aims.includes('easier') ? 0.4 * (3 - garment.formality) : 0) +
  (aims.includes('bolder') && (garment.accent ?? garment.pattern) ? 0.7 : 0) +
  (aims.includes('quieter') && (garment.accent ?? garment.pattern) ? -0.7 : 0);

export const profileFit = (garment: Garment, preferences: Preferences): number => {
  const { profile, styles, styleWeight, leanings } = preferences;
  return (
    (styles.length > 0 ? styleWeight * Math.max(...styles.map((style) => styleFit(garment, style))) : 0) +
    colorFit(garment, profile) +
    cutFit(garment, profile) +
    aimFit(garment, preferences) +
    clamp(
      leanings.reduce((sum, { applies, points }) => sum + (applies(garment) ? points : 0), 0),
      -3,
      1,
    ) +
    opinionOf(wearOpinions[profile.wearPreference], garment.marks) +
    (garment.piece.favorite ? 0.15 : 0)
  );
};
