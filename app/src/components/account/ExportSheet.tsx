import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountExport } from '../../hooks/useAccountExport.ts';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.ts';
import { useFileSize } from '../../hooks/useFileSize.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import AppText from '../common/AppText.tsx';
import Figures from '../common/Figures.tsx';
import Notice from '../common/Notice.tsx';
import QueryState from '../common/QueryState.tsx';
import Sheet from '../common/Sheet.tsx';
import ExportPanel from './ExportPanel.tsx';

type Props = { onClose: () => void };

const counted = ['pieces', 'outfits', 'photos'] as const;

const ExportSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation('account');
  const flow = useAccountExport();
  const sizeOf = useFileSize();
  const online = useOnline();
  const confirmDiscard = useConfirmDiscard({ title: t('export.leave.title'), message: t('export.leave.message') });

  const close = async (): Promise<void> => {
    if (!flow.unsaved || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet title={t('export.title')} onClose={() => void close()}>
      <QueryState query={flow.holdings}>
        {(holdings) => (
          <>
            <AppText tone="secondary">{t('export.message')}</AppText>
            <Figures
              figures={counted.map((kind) => ({ label: t(`kinds.${kind}`), value: holdings[kind].toLocaleString() }))}
            />
            {!online && !flow.ready && <Notice inline icon="cloud-off-outline" message={t('export.offline')} />}
            <ExportPanel flow={flow} label={t('export.start', { size: sizeOf(holdings.bytes) })} />
            <AppText variant="caption" tone="secondary">
              {t('export.private')}
            </AppText>
          </>
        )}
      </QueryState>
    </Sheet>
  );
};

export default ExportSheet;
