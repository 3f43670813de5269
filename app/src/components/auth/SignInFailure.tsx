import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage.ts';
import { isRefusal } from '../../services/api/ApiError.ts';
import FieldError from '../common/FieldError.tsx';
import Notice from '../common/Notice.tsx';

type Props = { error: Error; onRetry: () => unknown };

const SignInFailure = ({ error, onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);

  if (!isRefusal(error)) {
    return (
      <Notice inline icon="cloud-off-outline" message={message} action={{ label: t('retry'), onPress: onRetry }} />
    );
  }
  return error.status === 422 ? <FieldError message={message} /> : <Notice inline message={message} />;
};

export default SignInFailure;
