import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountExport } from '../../hooks/useAccountExport.ts';
import { useFileSize } from '../../hooks/useFileSize.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import Button from '../common/Button.tsx';
import FieldError from '../common/FieldError.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import ExportReady from './ExportReady.tsx';

type Props = { flow: AccountExport; label: string; kind?: 'primary' | 'secondary' };

/** A button that becomes the download's progress, and then the finished export. */
const ExportPanel = ({ flow, label, kind }: Props): ReactElement => {
  const { t } = useTranslation(['account', 'common']);
  const sizeOf = useFileSize();
  const online = useOnline();
  const { received, ready } = flow;
  const expected = flow.holdings.data?.bytes;

  if (ready) return <ExportReady archive={ready} unsent={ready.unsent} onHandedOver={flow.markSaved} />;
  if (received !== undefined) {
    return (
      <ProgressCard
        title={t('export.downloading')}
        figure={sizeOf(received)}
        progress={expected && Math.min(received / expected, 0.99)}
      >
        <Button kind="plain" label={t('common:cancel')} onPress={flow.cancel} />
      </ProgressCard>
    );
  }
  return (
    <>
      <Button kind={kind} icon="tray-arrow-down" label={label} disabled={!online} onPress={flow.start} />
      <FieldError message={flow.failed ? t('export.failed') : null} />
    </>
  );
};

export default ExportPanel;
