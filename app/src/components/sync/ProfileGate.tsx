import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.ts';
import { useSyncStatus } from '../../hooks/useSyncStatus.ts';
import AccountWait from './AccountWait.tsx';

type Props = { children: ReactNode };

/** At a first sign-in the profile has to come from the server, and every screen counts on having it. */
const ProfileGate = ({ children }: Props): ReactNode => {
  const { t } = useTranslation('sync');
  const [profile] = useRecords('profile');
  const { unreachable, syncNow } = useSyncStatus();
  if (profile) return children;
  return <AccountWait failure={unreachable ? { message: t('opening.unreachable'), retry: syncNow } : undefined} />;
};

export default ProfileGate;
