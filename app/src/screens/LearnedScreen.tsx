import { summarizeLearning } from '@pleat/core/stylist/learned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import Figures from '../components/common/Figures.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import Section from '../components/common/Section.tsx';
import TipsCard from '../components/common/TipsCard.tsx';
import BannedPair from '../components/stylist/BannedPair.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useEdits } from '../hooks/useEdits.ts';
import { useProfile } from '../hooks/useRecords.ts';
import { useStylist } from '../hooks/useStylist.ts';
import { confirm } from '../stores/overlays.ts';

const signalKinds = ['saves', 'wears', 'skips', 'rejections'] as const;

const LearnedScreen = (): ReactElement => {
  const { t } = useTranslation(['stylist', 'common']);
  const edits = useEdits();
  const profile = useProfile();
  const { signals, likes, dislikes, bans } = summarizeLearning(useStylist());
  const hasLearned = signalKinds.some((kind) => signals[kind] > 0);

  const clear = async (): Promise<void> => {
    const question = { title: t('learned.clearTitle'), message: t('learned.clearMessage') };
    if (await confirm({ ...question, confirmLabel: t('common:clear'), danger: true })) {
      await edits.update('profile', profile.id, { learnSince: new Date().toISOString() });
    }
  };

  return (
    <Screen>
      <DetailHeader title={t('learned.title')} />
      <SyncNotice />
      <ScrollPage>
        <Section title={t('learned.signals')} hint={t(hasLearned ? 'learned.hint' : 'learned.nothing')}>
          <Figures
            figures={signalKinds.map((kind) => ({ label: t(`learned.${kind}`), value: String(signals[kind]) }))}
          />
        </Section>
        {likes.length > 0 && <TipsCard title={t('learned.likes')} icon="arrow-up" lines={likes} />}
        {dislikes.length > 0 && <TipsCard title={t('learned.dislikes')} icon="arrow-down" lines={dislikes} />}
        {hasLearned && <Button kind="secondary" icon="eraser" label={t('learned.clear')} onPress={clear} />}
        <Section title={t('ban.list')} hint={bans.length > 0 ? undefined : t('ban.none')}>
          {bans.map((ban) => (
            <BannedPair key={ban.feedbackId} {...ban} />
          ))}
        </Section>
      </ScrollPage>
    </Screen>
  );
};

export default LearnedScreen;
