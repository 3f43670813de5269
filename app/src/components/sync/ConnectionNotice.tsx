import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline.ts';
import { useSyncStatus } from '../../hooks/useSyncStatus.ts';
import Notice from '../common/Notice.tsx';

const ConnectionNotice = (): ReactElement | null => {
  const { t } = useTranslation(['sync', 'common']);
  const online = useOnline();
  const { pending, unreachable, syncNow } = useSyncStatus();

  if (!online) return <Notice icon="cloud-off-outline" message={t('notice.offline', { count: pending })} />;
  if (!unreachable) return null;
  return (
    <Notice
      icon="cloud-alert"
      message={t('notice.unreachable', { count: pending })}
      action={{ label: t('common:retry'), onPress: syncNow }}
    />
  );
};

export default ConnectionNotice;
