import { stageOf } from '@pleat/core/api/tryOn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTryOnEngine } from '../../hooks/useTryOnEngine.ts';
import type { TryOnRequest } from '../../hooks/useTryOnRequest.ts';
import AiStatus from '../ai/AiStatus.tsx';
import ProgressCard from '../common/ProgressCard.tsx';

type Props = { request: TryOnRequest };

/** The step that the server is on, or else why there is no result. */
const TryOnStatus = ({ request }: Props): ReactElement => {
  const { t } = useTranslation(['tryOn', 'common']);
  const { quality } = useTryOnEngine();
  const { status, progress, sent } = request;
  if (status !== 'waiting') return <AiStatus request={request} />;

  const stage = sent === undefined ? stageOf(progress) : 'upload';
  // An image model takes most of the wait, and does not say how far it has come.
  const counted = quality === 'photo' && stage === 'dressing' ? undefined : progress;
  const share = sent ?? (counted && counted.done / counted.total);
  return (
    <ProgressCard
      title={t(`stage.${stage}`)}
      figure={share ? t('common:percent', { percent: Math.round(100 * share) }) : undefined}
      progress={share}
    />
  );
};

export default TryOnStatus;
