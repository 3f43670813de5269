import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useSession } from './useSession.ts';

/** Signs out, after a warning if edits are unsent. Those stay on the phone for the member's next sign-in. */
export const useSignOut = (): (() => Promise<void>) => {
  const { t } = useTranslation('sync');
  const { unsentCount } = useAccount();
  const signOut = useSession((session) => session.signOut);

  return async () => {
    const count = unsentCount();
    const agreed =
      count === 0 ||
      (await confirm({
        title: t('signOut.title', { count }),
        message: t('signOut.message', { count }),
        confirmLabel: t('signOut.anyway'),
        cancelLabel: t('signOut.stay'),
        danger: true,
      }));
    if (agreed) await signOut();
  };
};
