import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import IconButton from '../components/common/IconButton.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ResultPage from '../components/tryOn/ResultPage.tsx';
import { useTryOn, useTryOnDeletion } from '../hooks/useTryOns.ts';
import { isRefusal } from '../services/api/ApiError.ts';

type Props = StaticScreenProps<{ id: string }>;

const TryOnResultScreen = ({ route: { params } }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const query = useTryOn(params.id);
  const deleteTryOns = useTryOnDeletion();
  const { data: shown } = query;
  if (isRefusal(query.error)) return <MissingPage icon="human" title={t('result.gone')} />;

  return (
    <Screen>
      <DetailHeader title={shown && t(`quality.${shown.quality}`)}>
        {shown && (
          <IconButton
            icon="trash-can-outline"
            label={t('delete.label')}
            onPress={() => deleteTryOns([shown], () => navigation.goBack())}
          />
        )}
      </DetailHeader>
      <QueryState query={query}>
        {(tryOn) => (
          <ResultPage
            key={tryOn.id}
            tryOn={tryOn}
            onRegenerated={(id) => navigation.dispatch(CommonActions.setParams({ id }))}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default TryOnResultScreen;
