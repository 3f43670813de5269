import type { Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cutout } from '../../hooks/useCutout.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import AiStatus from '../ai/AiStatus.tsx';
import Button from '../common/Button.tsx';
import SwitchRow from '../common/SwitchRow.tsx';

type Props = { piece: Piece; cutout: Cutout };

const CutoutControl = ({ piece, cutout: { possible, make, request } }: Props): ReactElement | null => {
  const { t } = useTranslation('lens');
  const edits = useEdits();

  if (piece.cutoutUrl) {
    const show = (showCutout: boolean): Promise<void> => edits.update('piece', piece.id, { showCutout });
    return <SwitchRow label={t('cutout.show')} value={piece.showCutout} onChange={show} />;
  }
  if (request.status === 'failed') return <AiStatus request={request} />;
  if (!possible) return null;
  const busy = request.status === 'waiting';
  return <Button kind="secondary" icon="content-cut" label={t('cutout.make')} busy={busy} onPress={make} />;
};

export default CutoutControl;
