import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddressForm from '../components/auth/AddressForm.tsx';
import CodeForm from '../components/auth/CodeForm.tsx';
import LegalLinks from '../components/auth/LegalLinks.tsx';
import OtherMethods from '../components/auth/OtherMethods.tsx';
import Welcome from '../components/auth/Welcome.tsx';
import AppText from '../components/common/AppText.tsx';
import Notice from '../components/common/Notice.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import { useSession } from '../hooks/useSession.ts';
import type { Address } from '../hooks/useSignIn.ts';

const SignInScreen = (): ReactElement => {
  const { t } = useTranslation(['auth', 'account']);
  const status = useSession((session) => session.status);
  const lastEmail = useSession((session) => session.user?.email);
  const [{ codeSent, ...address }, setStep] = useState<Address & { codeSent?: true }>({
    kind: 'email',
    value: lastEmail ?? '',
  });

  return (
    <Screen>
      {status === 'expired' && <Notice icon="lock-clock" message={t('expired')} />}
      {status === 'deleted' && <Notice icon="check" message={t('account:delete.done')} />}
      <ScrollPage>
        {codeSent ? (
          <CodeForm address={address} onBack={() => setStep(address)} />
        ) : (
          <>
            <Welcome />
            <AddressForm key={address.kind} initial={address} onSent={(sent) => setStep({ ...sent, codeSent: true })} />
            <OtherMethods kind={address.kind} onKind={(kind) => setStep({ kind, value: '' })} />
            <AppText variant="caption" tone="secondary" centered>
              {t('note')}
            </AppText>
            <LegalLinks />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
};

export default SignInScreen;
