import type { ReactElement } from 'react';
import AppText from './AppText.tsx';

type Props = { message?: string | null };

const FieldError = ({ message }: Props): ReactElement | null =>
  message ? (
    <AppText variant="detail" tone="danger" role="alert">
      {message}
    </AppText>
  ) : null;

export default FieldError;
