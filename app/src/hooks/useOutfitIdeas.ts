import {
  missingCategoriesSchema,
  outfitOutputSchema,
  type Look,
  type MissingCategories,
  type OutfitInput,
  type OutfitOutput,
} from '@pleat/core/api/stylist';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import { difference, isSubset } from 'es-toolkit';
import { useState } from 'react';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useLeftAtHome } from './useLeftAtHome.ts';
import { useTripOn } from './useTripOn.ts';

export type OutfitIdeas = {
  wish: OutfitInput;
  changeWish: (changes: Partial<OutfitInput>) => void;
  request: AiRequest<OutfitOutput>;
  /** Asks for looks other than those already shown for this wish. */
  generate: () => Promise<unknown>;
  missing: MissingCategories | undefined;
  /** The answer, with the member's swaps made and rejected looks gone. */
  looks: Look[];
  replace: (look: Look, replacement: Look | null) => void;
  dropPair: (pair: string[]) => void;
  brief: Brief;
};

const rememberedLooks = 150;

export const useOutfitIdeas = (initial: OutfitInput): OutfitIdeas => {
  const request = useAiRequest('outfit', outfitOutputSchema);
  const [wish, setWish] = useState(initial);
  const [shown, setShown] = useState<string[][]>([]);
  const [revised, setRevised] = useState<{ from?: OutfitOutput; looks: Look[] }>();
  const { output, error } = request;
  const looks = (revised?.from === output ? revised?.looks : output?.looks) ?? [];
  const trip = useTripOn()(wish.date);
  const leftAtHome = useLeftAtHome(wish.wholeCloset ? undefined : trip?.id);
  // A swap keeps to the suitcase, and to whatever the answer itself had to take from beyond it.
  const excludedIds = difference(leftAtHome, output?.looks.flatMap(({ pieceIds }) => pieceIds) ?? []);

  return {
    wish,
    request,
    looks,
    brief: { ...wish, pinnedIds: [], weather: output?.weather, lat: trip?.lat, excludedIds },
    missing: error && missingCategoriesSchema.safeParse({ ...error.details, message: error.message }).data,
    changeWish: (changes) => {
      setWish({ ...wish, ...changes });
      setShown([]);
      request.reset();
    },
    generate: () => {
      const seen = [...shown, ...(output?.looks ?? []).map(({ pieceIds }) => pieceIds)].slice(-rememberedLooks);
      setShown(seen);
      return request.ask({ ...wish, shown: seen });
    },
    dropPair: (pair) => setRevised({ from: output, looks: looks.filter(({ pieceIds }) => !isSubset(pieceIds, pair)) }),
    replace: (look, replacement) =>
      setRevised({ from: output, looks: looks.flatMap((other) => (other === look ? (replacement ?? []) : other)) }),
  };
};
