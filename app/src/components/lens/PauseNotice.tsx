import { limits } from '@pleat/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pause } from '../../services/lens/proposalList.ts';
import Notice from '../common/Notice.tsx';

type Props = { pause: Pause };

const PauseNotice = ({ pause }: Props): ReactElement => {
  const { t } = useTranslation(['lens', 'ai']);
  const message = t(`pause.${pause.reason}`);
  const limit =
    pause.reason === 'limit' && t('ai:limit', { limit: limits.aiRequestsPerDay, resetAt: new Date(pause.resetAt) });
  return <Notice inline icon="timer-sand" message={limit ? `${limit} ${message}` : message} />;
};

export default PauseNotice;
