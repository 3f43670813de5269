import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInMethods, useSocialSignIn, type Address } from '../../hooks/useSignIn.ts';
import Button from '../common/Button.tsx';
import SignInFailure from './SignInFailure.tsx';

type Props = { kind: Address['kind']; onKind: (kind: Address['kind']) => void };

/** Only those that the server has set up. */
const OtherMethods = ({ kind, onKind }: Props): ReactElement => {
  const { t } = useTranslation('auth');
  const { phone, providers } = useSignInMethods();
  const social = useSocialSignIn();
  const other = kind === 'email' ? 'phone' : 'email';

  return (
    <>
      {phone && (
        <Button kind="secondary" icon={`${other}-outline`} label={t(`${other}.choose`)} onPress={() => onKind(other)} />
      )}
      {providers.map((provider) => (
        <Button
          key={provider.issuer}
          kind="secondary"
          icon="account-key-outline"
          label={t('social', { name: provider.name })}
          busy={social.isPending}
          onPress={() => social.mutate(provider)}
        />
      ))}
      {social.isError && <SignInFailure error={social.error} onRetry={() => social.mutate(social.variables)} />}
    </>
  );
};

export default OtherMethods;
