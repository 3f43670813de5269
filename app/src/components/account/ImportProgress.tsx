import type { ImportStage } from '@pleat/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ProgressCard from '../common/ProgressCard.tsx';

type Props = {
  stage: Exclude<ImportStage, 'done' | 'failed'>;
  figure?: string;
  progress?: number;
  onStop: () => unknown;
};

const ImportProgress = ({ stage, figure, progress, onStop }: Props): ReactElement => {
  const { t } = useTranslation('account');
  return (
    <ProgressCard title={t(`import.stages.${stage}`)} figure={figure} progress={progress}>
      <AppText variant="detail" tone="secondary">
        {t(stage === 'uploading' ? 'import.keepOpen' : 'import.mayLeave')}
      </AppText>
      {stage !== 'saving' && <Button kind="plain" label={t('import.stop.confirm')} onPress={onStop} />}
    </ProgressCard>
  );
};

export default ImportProgress;
