import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@pleat/core/api/auth';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendCode } from '../../hooks/useEmailSignIn.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import TextField from '../common/TextField.tsx';
import SignInFailure from './SignInFailure.tsx';

type Props = { initialEmail: string; onSent: (email: string) => void };

const EmailForm = ({ initialEmail, onSent }: Props): ReactElement => {
  const { t } = useTranslation('auth');
  const send = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submit = handleSubmit(({ email }) => {
    // A second code would cancel the first, which may be the one that arrives.
    if (!send.isPending) send.mutate(email, { onSuccess: () => onSent(email) });
  });

  return (
    <>
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error && t('email.invalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {send.error && <SignInFailure error={send.error} onRetry={submit} />}
      <Button label={t('email.send')} busy={send.isPending} onPress={submit} />
      <AppText variant="caption" tone="secondary" centered>
        {t('email.note')}
      </AppText>
    </>
  );
};

export default EmailForm;
