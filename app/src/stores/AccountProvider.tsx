import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TimeZoneFollower from '../components/profile/TimeZoneFollower.tsx';
import AccountWait from '../components/sync/AccountWait.tsx';
import ProfileGate from '../components/sync/ProfileGate.tsx';
import { AccountContext } from '../hooks/useAccount.ts';
import { useServices } from '../hooks/useServices.ts';
import type { Account } from '../services/sync/account.ts';
import { withoutContent } from '../services/sync/failures.ts';
import { holdAccount } from '../services/sync/holdAccount.ts';

type Props = { userId: string; children: ReactNode };

/** Gives the screens below it the member's records. They are drawn only once the profile is on the phone. */
const AccountProvider = ({ userId, children }: Props): ReactElement => {
  const { t } = useTranslation('sync');
  const services = useServices();
  const [account, setAccount] = useState<Account | 'opening' | 'failed'>('opening');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let held = true;
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const show = (outcome: Account | 'failed'): void => {
      if (held) setAccount(outcome);
    };
    holdAccount(services, userId, show, released).catch((error: unknown) => {
      services.device.reportError(withoutContent(error), { area: 'storage' });
      show('failed');
    });
    return () => {
      held = false;
      release();
      setAccount('opening');
    };
  }, [services, userId, attempt]);

  if (account === 'opening') return <AccountWait />;
  if (account === 'failed') {
    return <AccountWait failure={{ message: t('opening.storage'), retry: () => setAttempt(attempt + 1) }} />;
  }
  return (
    <AccountContext value={account}>
      <ProfileGate>
        <TimeZoneFollower />
        {children}
      </ProfileGate>
    </AccountContext>
  );
};

export default AccountProvider;
