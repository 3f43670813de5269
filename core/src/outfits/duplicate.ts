import { limits } from '../limits.ts';
import { outfitFields, type Outfit, type OutfitFields } from '../records/outfit.ts';

/** A copy is always private. It keeps the original's name when the new one would be too long. */
export const duplicateOutfit = (outfit: Outfit, name: string): OutfitFields => ({
  ...outfitFields.parse(outfit),
  name: name.length <= limits.nameLength ? name : outfit.name,
  visibility: 'private',
});
