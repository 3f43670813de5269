import type { ModeratorAction, Report } from '@pleat/core/api/reports';
import { actionsFor } from '@pleat/core/moderation/actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import OptionCard from '../common/OptionCard.tsx';
import Sheet from '../common/Sheet.tsx';
import { actionIcons } from './actionIcons.ts';
import DecisionSheet from './DecisionSheet.tsx';

type Props = { report: Report; onClose: () => void };

const ActionSheet = ({ report, onClose }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const [chosen, choose] = useState<ModeratorAction>();

  if (chosen) return <DecisionSheet report={report} action={chosen} onClose={onClose} />;
  return (
    <Sheet title={t('detail.decide')} onClose={onClose}>
      {actionsFor(report).map((action) => (
        <OptionCard
          key={action}
          leading={actionIcons[action]}
          title={t(`actions.${action}.title`, { name: report.subject.displayName })}
          description={t(`actions.${action}.hint`)}
          onPress={() => choose(action)}
        />
      ))}
    </Sheet>
  );
};

export default ActionSheet;
