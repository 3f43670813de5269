import type { PublicLook } from '@pleat/core/api/explore';
import { missingCategories } from '@pleat/core/stylist/missing';
import { recreateLook } from '@pleat/core/stylist/recreate';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLookActions } from '../../hooks/useLookActions.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useStylist } from '../../hooks/useStylist.ts';
import { space } from '../../styles/metrics.ts';
import OpenInCanvasButton from '../canvas/OpenInCanvasButton.tsx';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';
import MissingPieces from '../stylist/MissingPieces.tsx';
import FrozenCover from './FrozenCover.tsx';
import MatchRow from './MatchRow.tsx';

type Props = { model: PublicLook };

/** Someone's look beside the nearest one from the member's closet. */
const Recreation = ({ model }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const stylist = useStylist();
  const { save, savedAs } = useLookActions();
  const lacking = missingCategories(useRecords('piece'));
  const { pieceIds, matches } = useMemo(() => recreateLook(stylist, model), [stylist, model]);

  const look = { pieceIds, occasion: model.occasion ?? 'casual', source: 'ai' } as const;
  const saved = savedAs(pieceIds);
  const matched = matches.filter(({ verdict }) => verdict === 'matched').length;

  return (
    <>
      <ScrollPage>
        {lacking && <MissingPieces missing={lacking} />}
        {pieceIds.length > 0 && (
          <View style={styles.pair}>
            <View style={styles.side}>
              <FrozenCover url={model.coverUrl} />
              <AppText variant="chip" tone="secondary" numberOfLines={1} centered>
                {t('recreate.theirs', { author: model.author.displayName })}
              </AppText>
            </View>
            <View style={styles.side}>
              <OutfitCover look={look} />
              <AppText variant="chip" centered>
                {t('recreate.yours')}
              </AppText>
            </View>
          </View>
        )}
        <Section title={t('recreate.summary', { matched, count: matches.length })}>
          <View role="list">
            {matches.map((match, index) => (
              <MatchRow key={index} match={match} />
            ))}
          </View>
        </Section>
        {pieceIds.length > 0 && <OpenInCanvasButton look={look} />}
      </ScrollPage>
      {pieceIds.length > 0 && (
        <FloatingBar>
          {saved ? (
            <Button
              icon="check"
              label={t('recreate.open')}
              onPress={() => navigation.navigate('Outfit', { id: saved.id })}
            />
          ) : (
            <Button label={t('recreate.save')} onPress={() => save(look)} />
          )}
        </FloatingBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  side: { flex: 1, gap: space.xs },
});

export default Recreation;
