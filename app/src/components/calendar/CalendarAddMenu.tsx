import type { Outfit } from '@pleat/core/records/outfit';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import { useToday } from '../../hooks/useToday.ts';
import AddMenu from '../common/AddMenu.tsx';
import OutfitPickerSheet from '../outfit/OutfitPickerSheet.tsx';
import LookPicker from '../plan/LookPicker.tsx';
import PlanSheet from '../plan/PlanSheet.tsx';

const CalendarAddMenu = (): ReactElement => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const today = useToday();
  const { add } = usePlanActions();
  const [asking, setAsking] = useState<'outfit' | 'worn'>();
  const [outfit, setOutfit] = useState<Outfit>();
  const close = (): void => setAsking(undefined);

  return (
    <>
      <AddMenu
        label={t('add.title')}
        actions={[
          { icon: 'calendar-plus', label: t('add.plan'), onPress: () => setAsking('outfit') },
          { icon: 'check', label: t('add.logToday'), onPress: () => setAsking('worn') },
          { icon: 'creation', label: t('add.styleWeek'), onPress: () => navigation.navigate('StyleWeek') },
        ]}
      />
      {asking === 'outfit' && <OutfitPickerSheet title={t('add.plan')} onChange={setOutfit} onClose={close} />}
      {outfit && <PlanSheet look={outfit} onClose={() => setOutfit(undefined)} />}
      {asking === 'worn' && (
        <LookPicker title={t('pick.worn')} onChange={(look) => add(today, look, 'worn')} onClose={close} />
      )}
    </>
  );
};

export default CalendarAddMenu;
