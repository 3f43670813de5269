import { codeLength, codeMinutes } from '@pleat/core/api/auth';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { useSendCode, useVerifyCode, type Address } from '../../hooks/useSignIn.ts';
import { isRefusal } from '../../services/api/ApiError.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import IconButton from '../common/IconButton.tsx';
import Notice from '../common/Notice.tsx';
import CodeCells from './CodeCells.tsx';
import SignInFailure from './SignInFailure.tsx';

type Props = { address: Address; onBack: () => void };

const CodeForm = ({ address, onBack }: Props): ReactElement => {
  const { t } = useTranslation(['auth', 'common']);
  const verify = useVerifyCode(address);
  const send = useSendCode();
  const cellsRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  const startOver = (): void => {
    cellsRef.current?.setValue('');
    cellsRef.current?.focus();
  };

  const submit = (digits: string): void => {
    if (verify.isPending) return;
    send.reset();
    verify.mutate(digits, {
      onError: (error) => {
        if (isRefusal(error)) startOver();
      },
    });
  };

  const change = (digits: string): void => {
    setCode(digits);
    if (digits.length === codeLength && digits !== code) submit(digits);
  };

  const resend = (): void => {
    verify.reset();
    send.mutate(address, { onSuccess: startOver });
  };

  return (
    <>
      <View style={styles.back}>
        <IconButton icon="arrow-left" label={t('common:back')} onPress={onBack} />
      </View>
      <AppText variant="title" role="heading">
        {t(`${address.kind}.sent`)}
      </AppText>
      <AppText tone="secondary">
        {t('code.sentTo', { address: address.value, length: codeLength, minutes: codeMinutes })}
      </AppText>
      <CodeCells cellsRef={cellsRef} onChange={change} />
      {verify.error && <SignInFailure error={verify.error} onRetry={() => submit(code)} />}
      {send.error && <SignInFailure error={send.error} onRetry={resend} />}
      {send.isSuccess && <Notice inline icon="email-outline" message={t('code.resent')} />}
      <Button
        label={t('code.submit')}
        disabled={code.length < codeLength}
        busy={verify.isPending}
        onPress={() => submit(code)}
      />
      <Button kind="plain" label={t('code.resend')} busy={send.isPending} onPress={resend} />
    </>
  );
};

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginLeft: -space.md },
});

export default CodeForm;
