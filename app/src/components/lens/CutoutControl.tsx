import type { Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cutout } from '../../hooks/useCutout.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import AiStatus from '../ai/AiStatus.tsx';
import Notice from '../common/Notice.tsx';
import SwitchRow from '../common/SwitchRow.tsx';

type Props = { piece: Piece; cutout: Cutout };

const CutoutControl = ({ piece, cutout: { make, status, error } }: Props): ReactElement | null => {
  const { t } = useTranslation(['lens', 'common']);
  const edits = useEdits();

  if (piece.cutoutUrl) {
    const show = (showCutout: boolean): Promise<void> => edits.update('piece', piece.id, { showCutout });
    return <SwitchRow label={t('cutout.show')} value={piece.showCutout} onChange={show} />;
  }
  if (status === 'failed') return <AiStatus request={{ kind: 'lens', status, error, retry: make }} />;
  if (status === 'notFound') {
    const retry = { label: t('common:retry'), onPress: make };
    return <Notice inline icon="image-search-outline" message={t('cutout.notFound')} action={retry} />;
  }
  return null;
};

export default CutoutControl;
