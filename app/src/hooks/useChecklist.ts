import { piecesToStart, stepsDone } from '@pleat/core/records/onboarding';
import { onboardingSteps, type OnboardingStep } from '@pleat/core/records/profile';
import { useTranslation } from 'react-i18next';
import { toast } from '../stores/overlays.ts';
import { useEdits } from './useEdits.ts';
import { useProfile, useRecords } from './useRecords.ts';

export type Checklist = {
  steps: { step: OnboardingStep; title: string; done: boolean }[];
  doneCount: number;
  pieceCount: number;
  /** "2/5". */
  figure: string;
  dismissed: boolean;
  dismiss: () => Promise<void>;
};

export const useChecklist = (): Checklist => {
  const { t } = useTranslation(['home', 'common']);
  const profile = useProfile();
  const edits = useEdits();
  const counts = {
    piece: useRecords('piece').length,
    outfit: useRecords('outfit').length,
    plan: useRecords('plan').length,
  };
  const done = stepsDone(profile, counts);
  const setDismissed = (checklistDismissed: boolean): Promise<void> =>
    edits.update('profile', profile.id, { checklistDismissed });

  return {
    steps: onboardingSteps.map((step) => ({
      step,
      title: t(`start.steps.${step}.title`, { count: piecesToStart }),
      done: done.includes(step),
    })),
    doneCount: done.length,
    pieceCount: counts.piece,
    figure: t('start.figure', { done: done.length, total: onboardingSteps.length }),
    dismissed: profile.checklistDismissed,
    dismiss: async () => {
      await setDismissed(true);
      toast(t('start.dismissed'), { label: t('common:undo'), onPress: () => setDismissed(false) });
    },
  };
};
