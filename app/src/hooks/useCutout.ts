import { type LensOutput, lensOutputSchema } from '@pleat/core/api/lens';
import type { Piece } from '@pleat/core/records/piece';
import { useTranslation } from 'react-i18next';
import { isLocalPhoto } from '../services/device/localPhoto.ts';
import { toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { type AiRequest, useAiRequest } from './useAiRequest.ts';
import { useCapabilities } from './useCapabilities.ts';
import { useEdits } from './useEdits.ts';
import { useOnline } from './useOnline.ts';

export interface Cutout {
  /** The lens is ready, and the server has the piece's photo. */
  possible: boolean;
  make: () => Promise<void>;
  request: Omit<AiRequest<LensOutput>, 'retry'> & { retry: () => Promise<void> };
}

/** Makes a cutout for a piece that is in the closet already. Its photo stays as it is. */
export const useCutout = ({ id, imageUrl, category }: Piece): Cutout => {
  const { t } = useTranslation('lens');
  const { records } = useAccount();
  const edits = useEdits();
  const lens = useAiRequest('lens', lensOutputSchema);
  const online = useOnline();
  const ready = useCapabilities()?.lens === 'ready';

  const keep = (output: LensOutput | undefined): void => {
    // Another phone may have changed the photo meanwhile.
    if (!output || records.find('piece', id)?.imageUrl !== imageUrl) return;
    const item = output.photos[0]?.items[0];
    if (!item) toast(t('cutout.notFound'));
    else void edits.update('piece', id, { cutoutUrl: item.cutoutUrl, showCutout: true, fromPerson: item.fromPerson });
  };

  return {
    possible: online && ready && !isLocalPhoto(imageUrl),
    make: () => lens.ask({ imageUrls: [imageUrl], cutoutOf: category }).then(keep),
    request: { ...lens, retry: () => lens.retry().then(keep) },
  };
};
