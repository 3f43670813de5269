import { limits } from '@pleat/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiRequest } from '../../hooks/useAiRequest.ts';
import { useErrorMessage } from '../../hooks/useErrorMessage.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import Notice from '../common/Notice.tsx';
import ProgressCard from '../common/ProgressCard.tsx';

type Props = {
  request: Pick<AiRequest<unknown>, 'kind' | 'status' | 'progress' | 'error'> & { retry: () => unknown };
};

/** Says why there is no answer yet: the wait, no connection, the daily limit or a failure. Otherwise draws nothing. */
const AiStatus = ({ request: { kind, status, progress, error, retry } }: Props): ReactElement | null => {
  const { t } = useTranslation(['ai', 'common']);
  const online = useOnline();
  const messageOf = useErrorMessage();

  if (status === 'waiting') {
    const counted = progress && progress.total > 1 ? progress : undefined;
    return (
      <ProgressCard
        title={t(`waiting.${kind}`)}
        figure={counted && t('progress', counted)}
        progress={counted && counted.done / counted.total}
      />
    );
  }
  if (!online) return <Notice inline icon="cloud-off-outline" message={t('offline')} />;
  if (status !== 'failed') return null;

  if (error?.code === 'ai_limit') {
    const resetAt = new Date(String(error.details.resetAt));
    return <Notice inline icon="timer-sand" message={t('limit', { limit: limits.aiRequestsPerDay, resetAt })} />;
  }
  // The same input would be found invalid again.
  const invalid = error?.status === 422 || error?.details.field !== undefined;
  const action = invalid ? undefined : { label: t('common:retry'), onPress: retry };
  return <Notice inline icon="alert-circle-outline" message={messageOf(error)} action={action} />;
};

export default AiStatus;
