import { tryOnSchema, type TryOn } from '@pleat/core/api/tryOn';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount.ts';
import { useApi } from '../../hooks/useApi.ts';
import { useErrorMessage } from '../../hooks/useErrorMessage.ts';
import { useLookActions } from '../../hooks/useLookActions.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useReloadTryOns } from '../../hooks/useTryOns.ts';
import { unreachable } from '../../services/api/ApiError.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import FloatingBar from '../common/FloatingBar.tsx';

type Props = { tryOn: TryOn };

/** Loose pieces are saved as an outfit first. Clothes that the member does not own have no outfit to be saved to. */
const SaveToOutfitBar = ({ tryOn: { id, source, input, savedToOutfitId } }: Props): ReactElement | null => {
  const { t } = useTranslation('tryOn');
  const api = useApi();
  const account = useAccount();
  const online = useOnline();
  const messageOf = useErrorMessage();
  const reload = useReloadTryOns();
  const looks = useLookActions();
  const pieceIds = usePieces(source === 'pieces' ? (input.pieceIds ?? []) : []).map((piece) => piece.id);
  const savedTo = useRecord('outfit', savedToOutfitId ?? undefined);
  const outfit = useRecord('outfit', input.outfitId) ?? looks.savedAs(pieceIds);

  const toggle = useMutation({
    mutationFn: async () => {
      const outfitId = savedTo
        ? null
        : (outfit?.id ?? (await looks.save({ pieceIds, occasion: null, source: 'manual' })));
      if (!(await account.flush())) throw unreachable();
      await api.put(`/try-ons/${id}/outfit`, { outfitId }, tryOnSchema);
      await reload();
      toast(
        t(savedTo ? 'result.unsaved' : 'result.saved', { name: (savedTo ?? outfit)?.name ?? looks.nameFor(pieceIds) }),
      );
    },
    onError: (error) => toast(messageOf(error)),
  });

  if (!savedTo && !outfit && pieceIds.length < 2) return null;
  return (
    <FloatingBar>
      <Button
        icon={savedTo ? 'bookmark-remove-outline' : 'bookmark-outline'}
        label={savedTo ? t('result.unsave') : t(outfit ? 'result.save' : 'result.saveNew')}
        disabled={!online}
        onPress={() => toggle.mutateAsync().catch(noop)}
      />
    </FloatingBar>
  );
};

export default SaveToOutfitBar;
