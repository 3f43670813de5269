import type { ReportTarget } from '@pleat/core/api/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import OptionCard from '../common/OptionCard.tsx';
import ReportSheet from './ReportSheet.tsx';

type Props = ReportTarget & { hint?: string; onDone: () => void };

/** Report, among the options of a menu. */
const ReportOption = ({ hint, onDone, ...target }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const [open, setOpen] = useState(false);
  return (
    <>
      <OptionCard
        leading="flag-outline"
        title={t(`report.title.${target.targetType}`)}
        description={hint ?? t('report.hint')}
        onPress={() => setOpen(true)}
      />
      {open && <ReportSheet {...target} onClose={onDone} />}
    </>
  );
};

export default ReportOption;
