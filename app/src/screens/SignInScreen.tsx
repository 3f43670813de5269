import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CodeForm from '../components/auth/CodeForm.tsx';
import EmailForm from '../components/auth/EmailForm.tsx';
import Welcome from '../components/auth/Welcome.tsx';
import Notice from '../components/common/Notice.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import { useSession } from '../hooks/useSession.ts';

const SignInScreen = (): ReactElement => {
  const { t } = useTranslation('auth');
  const expired = useSession((session) => session.status === 'expired');
  const lastEmail = useSession((session) => session.user?.email);
  const [{ email, codeSent }, setStep] = useState({ email: lastEmail ?? '', codeSent: false });

  return (
    <Screen>
      {expired && <Notice icon="lock-clock" message={t('expired')} />}
      <ScrollPage>
        {codeSent ? (
          <CodeForm email={email} onBack={() => setStep({ email, codeSent: false })} />
        ) : (
          <>
            <Welcome />
            <EmailForm initialEmail={email} onSent={(address) => setStep({ email: address, codeSent: true })} />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
};

export default SignInScreen;
