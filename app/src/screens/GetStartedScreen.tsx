import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import Screen from '../components/common/Screen.tsx';
import ChecklistPage from '../components/home/ChecklistPage.tsx';
import { useChecklist } from '../hooks/useChecklist.ts';

const GetStartedScreen = (): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const checklist = useChecklist();

  const dismiss = async (): Promise<void> => {
    await checklist.dismiss();
    navigation.goBack();
  };

  return (
    <Screen>
      <DetailHeader title={t('start.title')} />
      <ChecklistPage checklist={checklist} onDismiss={dismiss} />
    </Screen>
  );
};

export default GetStartedScreen;
