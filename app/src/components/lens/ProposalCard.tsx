import { pictureOf } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Review, ReviewItem } from '../../hooks/useReview.ts';
import { isComplete } from '../../services/lens/proposal.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import Card from '../common/Card.tsx';
import CheckCircle from '../common/CheckCircle.tsx';
import IconButton from '../common/IconButton.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Picture from '../common/Picture.tsx';
import Touchable from '../common/Touchable.tsx';
import ProposalFacts from './ProposalFacts.tsx';

type Props = { item: ReviewItem; review: Review; showCutout: boolean; onMissed: () => void };

const ProposalCard = ({ item, review, showCutout, onMissed }: Props): ReactElement => {
  const { t } = useTranslation('lens');
  const navigation = useNavigation();
  const { proposal, repeats, chosen, endsPhoto } = item;
  const name = proposal.fields.name || t(`card.title.${proposal.status}`);

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('NewPiece', { id: proposal.id })}
          style={[styles.row, styles.wide]}
        >
          <View style={styles.picture}>
            <Picture url={pictureOf({ ...proposal.fields, showCutout })} />
            <View role="img" aria-label={t('card.edit')} style={styles.pencil}>
              <IconDisc icon="pencil" size={28} fill="accentSoft" />
            </View>
          </View>
          <ProposalFacts title={name} proposal={proposal} />
        </Touchable>
        <View>
          {isComplete(proposal) && (
            <Touchable
              role="checkbox"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => void review.toggle(item)}
              style={styles.square}
            >
              <CheckCircle checked={chosen} />
            </Touchable>
          )}
          {proposal.status === 'failed' && (
            <IconButton icon="refresh" label={t('card.readAgain')} onPress={() => review.readAgain(proposal)} />
          )}
          <IconButton icon="trash-can-outline" label={t('card.drop', { name })} onPress={() => review.drop(proposal)} />
        </View>
      </View>
      {repeats && (
        <View style={[styles.row, styles.repeat]}>
          <View style={styles.square}>
            <Picture url={repeats.imageUrl} />
          </View>
          <AppText variant="detail" style={styles.wide}>
            {t(`card.repeats.${repeats.kind}`, { name: repeats.name })}
          </AppText>
        </View>
      )}
      {endsPhoto && <Button kind="plain" icon="crop" label={t('card.missed')} onPress={onMissed} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: space.md, padding: space.sm, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wide: { flex: 1 },
  picture: { width: 104, height: 104, padding: space.xs, borderRadius: radius.control, backgroundColor: colors.page },
  pencil: { position: 'absolute', right: space.xs, bottom: space.xs },
  square: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  repeat: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.accentSoft },
});

export default ProposalCard;
