import { checkOutputSchema, type CheckOutput } from '@pleat/core/api/stylist';
import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import type { Outfit } from '@pleat/core/records/outfit';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useErrorMessage } from './useErrorMessage.ts';
import { useRecord } from './useRecords.ts';

/** An outfit or a photo, never both. Until an occasion is chosen, it is the outfit's own. */
type Choice = { outfitId?: string; photo?: string; occasion?: Occasion | null };

type OutfitCheck = {
  choice: Choice;
  choose: (choice: Choice) => void;
  outfit: Outfit | undefined;
  occasion: Occasion | null;
  request: AiRequest<CheckOutput>;
  busy: boolean;
  check: () => void;
};

export const useOutfitCheck = (outfitId: string | undefined): OutfitCheck => {
  const { photos } = useAccount();
  const messageOf = useErrorMessage();
  const request = useAiRequest('check', checkOutputSchema);
  const [choice, setChoice] = useState<Choice>({ outfitId });
  const outfit = useRecord('outfit', choice.outfitId);
  const { photo, occasion = outfit?.occasion ?? null } = choice;

  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      request.ask({
        occasion,
        pieceIds: outfit && pieceIdsOf(outfit),
        imageUrl: photo && (await photos.upload(photo)),
      }),
    onError: (error) => toast(messageOf(error)),
  });

  return {
    choice,
    outfit,
    occasion,
    request,
    busy: isPending || request.status === 'waiting',
    check: () => mutate(),
    choose: (next) => {
      setChoice(next);
      request.reset();
    },
  };
};
