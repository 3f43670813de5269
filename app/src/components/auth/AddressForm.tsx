import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, phoneSchema } from '@pleat/core/api/auth';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSendCode, type Address } from '../../hooks/useSignIn.ts';
import Button from '../common/Button.tsx';
import TextField from '../common/TextField.tsx';
import SignInFailure from './SignInFailure.tsx';

type Props = { initial: Address; onSent: (address: Address) => void };

const schemas = { email: z.object({ value: emailSchema }), phone: z.object({ value: phoneSchema }) };

const AddressForm = ({ initial, onSent }: Props): ReactElement => {
  const { t } = useTranslation('auth');
  const send = useSendCode();
  const { kind } = initial;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schemas[kind]),
    defaultValues: { value: initial.value },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const input = kind === 'email' ? 'email' : 'tel';

  const submit = handleSubmit(({ value }) => {
    // A second code would cancel the first, which may be the one that arrives.
    if (!send.isPending) send.mutate({ kind, value }, { onSuccess: () => onSent({ kind, value }) });
  });

  return (
    <>
      <TextField
        label={t(`${kind}.label`)}
        placeholder={t(`${kind}.placeholder`)}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error && t(`${kind}.invalid`)}
        inputMode={input}
        autoComplete={input}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {send.error && <SignInFailure error={send.error} onRetry={submit} />}
      <Button label={t('send')} busy={send.isPending} onPress={submit} />
    </>
  );
};

export default AddressForm;
