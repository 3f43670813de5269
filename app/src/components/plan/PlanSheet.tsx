import type { Outfit } from '@pleat/core/records/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLookActions, type ProposedLook } from '../../hooks/useLookActions.ts';
import DateSheet from '../common/DateSheet.tsx';

type Props = { look: ProposedLook | Outfit; date?: string; onClose: () => void };

const PlanSheet = ({ look, date, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { plan } = useLookActions();
  return <DateSheet title={t('look.planTitle')} value={date} onChange={(day) => plan(look, day)} onClose={onClose} />;
};

export default PlanSheet;
