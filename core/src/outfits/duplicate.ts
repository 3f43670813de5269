import { limits } from '../limits.ts';
import { outfitFields, type Outfit, type OutfitFields } from '../records/outfit.ts';

const shortened = (name: string, room: number): string => {
  if (name.length <= room) return name;
  // Half an emoji is not valid text.
  return `${name
    .slice(0, room - 1)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd()}…`;
};

/** A copy is always private. A long name is shortened to leave room for the words that mark it as the copy. */
export const duplicateOutfit = (outfit: Outfit, nameCopy: (name: string) => string): OutfitFields => ({
  ...outfitFields.parse(outfit),
  name: nameCopy(shortened(outfit.name, limits.nameLength - nameCopy('').length)),
  visibility: 'private',
});
