import { addDays } from '@pleat/core/dates';
import { piecesToStart } from '@pleat/core/records/onboarding';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checklist } from '../../hooks/useChecklist.ts';
import { useToday } from '../../hooks/useToday.ts';
import { colors } from '../../styles/colors.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import Button from '../common/Button.tsx';
import Icon from '../common/Icon.tsx';
import IconDisc from '../common/IconDisc.tsx';
import OptionCard from '../common/OptionCard.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import ScrollPage from '../common/ScrollPage.tsx';

type Props = { checklist: Checklist; onDismiss: () => unknown };

const ChecklistPage = ({ checklist: { steps, doneCount, pieceCount, figure }, onDismiss }: Props): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tomorrow = { day: addDays(useToday(), 1) };
  const links = {
    pieces: { icon: 'camera-plus-outline', open: () => navigation.navigate('AddPiece') },
    profile: { icon: 'palette-outline', open: () => navigation.navigate('StyleProfile') },
    outfit: { icon: 'cards-outline', open: () => navigation.navigate('Canvas') },
    plan: {
      icon: 'calendar-plus',
      open: () => navigation.navigate('Tabs', { screen: 'Calendar', params: tomorrow }, { pop: true }),
    },
    chat: { icon: 'chat-processing-outline', open: () => navigation.navigate('StylistChat') },
  } as const;

  return (
    <ScrollPage>
      <ProgressCard title={t('start.progress')} figure={figure} progress={doneCount / steps.length}>
        <AppText variant="detail" tone="secondary">
          {t(doneCount === steps.length ? 'start.finished' : 'start.intro')}
        </AppText>
      </ProgressCard>
      {steps.map(({ step, title, done }) => (
        <OptionCard
          key={step}
          leading={done ? <IconDisc icon="check" fill="accent" /> : links[step].icon}
          title={title}
          description={t(`start.steps.${step}.hint`)}
          accessibilityLabel={t(done ? 'start.stepDone' : 'start.stepOpen', {
            step: title,
            hint: t(`start.steps.${step}.hint`),
          })}
          onPress={links[step].open}
          trailing={
            step === 'pieces' && !done && pieceCount > 0 ? (
              <Badge label={t('start.toGo', { count: piecesToStart - pieceCount })} />
            ) : (
              <Icon name="chevron-right" color={colors.secondary} />
            )
          }
        />
      ))}
      <Button kind="secondary" label={t('start.dismiss')} onPress={onDismiss} />
    </ScrollPage>
  );
};

export default ChecklistPage;
