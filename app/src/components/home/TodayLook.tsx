import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import Button from '../common/Button.tsx';
import EntryCard from '../plan/EntryCard.tsx';
import RepairCard from '../plan/RepairCard.tsx';
import StatusBadge from '../plan/StatusBadge.tsx';

type Props = { look: DayLook; onOpen: () => void };

const TodayLook = ({ look, onOpen }: Props): ReactElement => {
  const { t } = useTranslation(['home', 'common']);
  const { mark } = usePlanActions();
  const { entry } = look;
  return (
    <>
      <EntryCard look={look} coverWidth="46%">
        {entry.status === 'planned' ? (
          <>
            <Button
              icon="check"
              label={t('today.markWorn')}
              disabled={look.pieceIds.length === 0}
              onPress={() => mark(entry, 'worn')}
            />
            <Button kind="secondary" label={t('today.more')} onPress={onOpen} />
          </>
        ) : (
          <>
            <StatusBadge look={look} />
            <Button kind="secondary" icon="undo" label={t('common:undo')} onPress={() => mark(entry, 'planned')} />
          </>
        )}
      </EntryCard>
      {look.blockedIds.length > 0 && <RepairCard look={look} />}
    </>
  );
};

export default TodayLook;
