import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImports } from '../../hooks/useImports.ts';
import { space } from '../../styles/metrics.ts';
import PieceHero from '../closet/PieceHero.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import SwitchRow from '../common/SwitchRow.tsx';
import PauseNotice from './PauseNotice.tsx';

type Props = { onShowCutouts: (show: boolean) => void };

/** How far the lens has come. Until its first answer, that is the photo under the veil. */
const ReviewHeading = ({ onShowCutouts }: Props): ReactElement => {
  const { t } = useTranslation(['lens', 'ai']);
  const { proposals, unread, work, pause, showCutouts } = useImports();
  const stage = work ? t(`stage.${work.stage}`, { count: work.total }) : '';
  const veiled = work && unread.length === proposals.length ? unread[0] : undefined;

  return (
    <View style={styles.heading}>
      {veiled && <PieceHero url={veiled.photo} label="" working={stage} />}
      {work && work.total > 1 && (
        <ProgressCard title={stage} figure={t('ai:progress', work)} progress={work.done / work.total} />
      )}
      {pause && <PauseNotice pause={pause} />}
      {proposals.some(({ fields }) => fields.cutoutUrl) && (
        <SwitchRow label={t('cutout.showAll')} hint={t('cutout.hint')} value={showCutouts} onChange={onShowCutouts} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ heading: { gap: space.md } });

export default ReviewHeading;
