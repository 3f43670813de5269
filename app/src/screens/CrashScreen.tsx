import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState.tsx';
import Screen from '../components/common/Screen.tsx';

type Props = { onRestart: () => void };

const CrashScreen = ({ onRestart }: Props): ReactElement => {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
};

export default CrashScreen;
