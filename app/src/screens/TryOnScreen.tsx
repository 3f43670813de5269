import type { TryOnInput } from '@pleat/core/api/tryOn';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TryOnForm from '../components/tryOn/TryOnForm.tsx';
import TryOnStrip from '../components/tryOn/TryOnStrip.tsx';
import { useCapabilitiesQuery } from '../hooks/useCapabilities.ts';

type Props = StaticScreenProps<TryOnInput | undefined>;

/** No photo is asked for until the server has said that it can use one. */
const TryOnScreen = ({ route: { params } }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const capabilities = useCapabilitiesQuery();
  return (
    <Screen>
      <DetailHeader title={t('title')} />
      <QueryState query={capabilities}>
        {({ tryOn: state = 'unavailable' }) => (
          <ScrollPage>
            {state === 'ready' ? (
              <TryOnForm given={params} />
            ) : (
              <EmptyState icon="human" title={t(`${state}.title`)} message={t(`${state}.message`)} />
            )}
            <TryOnStrip />
          </ScrollPage>
        )}
      </QueryState>
    </Screen>
  );
};

export default TryOnScreen;
