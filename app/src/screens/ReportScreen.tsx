import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import Notice from '../components/common/Notice.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import ActionSheet from '../components/moderation/ActionSheet.tsx';
import DecisionHistory from '../components/moderation/DecisionHistory.tsx';
import ReportedContent from '../components/moderation/ReportedContent.tsx';
import ReportSummary from '../components/moderation/ReportSummary.tsx';
import { useOnline } from '../hooks/useOnline.ts';
import { useReport } from '../hooks/useReports.ts';
import { isRefusal } from '../services/api/ApiError.ts';

type Props = StaticScreenProps<{ id: string }>;

const ReportScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const query = useReport(route.params.id);
  const [deciding, setDeciding] = useState(false);

  if (isRefusal(query.error)) return <MissingPage icon="flag-off-outline" title={t('detail.gone')} />;
  return (
    <Screen>
      <DetailHeader title={t('detail.title')} />
      {!online && <Notice icon="cloud-off-outline" message={t('offline')} />}
      <QueryState query={query}>
        {(report) => (
          <>
            <ScrollPage>
              <ReportSummary report={report} />
              <ReportedContent report={report} />
              <DecisionHistory report={report} />
            </ScrollPage>
            <FloatingBar>
              <Button label={t('detail.decide')} onPress={() => setDeciding(true)} />
            </FloatingBar>
            {deciding && <ActionSheet report={report} onClose={() => setDeciding(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ReportScreen;
