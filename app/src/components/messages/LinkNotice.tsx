import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMessenger } from '../../hooks/useMessenger.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import Notice from '../common/Notice.tsx';

const LinkNotice = (): ReactNode => {
  const { t } = useTranslation(['messages', 'common']);
  const { link } = useMessenger();
  const down = useStore(link.state) === 'down';
  const online = useOnline();
  if (!online) return <Notice icon="cloud-off-outline" message={t('offline')} />;
  const action = { label: t('common:retry'), onPress: () => link.want(true) };
  return down && <Notice icon="cloud-sync-outline" message={t('reconnecting')} action={action} />;
};

export default LinkNotice;
