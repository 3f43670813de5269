import { outfitsHolding } from '@pleat/core/outfits/browse';
import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords.ts';
import { gutter, space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import Section from '../common/Section.tsx';
import OutfitTile from './OutfitTile.tsx';

type Props = { pieceId: string };

/** The outfits that hold a piece. Favourite shoes can be in hundreds, so the strip recycles its tiles. */
const RelatedOutfits = ({ pieceId }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  const outfits = useRecords('outfit');
  const related = useMemo(() => outfitsHolding(outfits, pieceId), [outfits, pieceId]);

  return (
    <Section title={t('related.title')}>
      {related.length > 0 && (
        <View style={styles.bleed}>
          <FlashList
            horizontal
            data={related}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <OutfitTile
                outfit={item}
                onPress={() => navigation.dispatch(StackActions.push('Outfit', { id: item.id }))}
                style={styles.tile}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
          />
        </View>
      )}
      <Button
        kind="secondary"
        icon="plus"
        label={t('related.build')}
        onPress={() => navigation.navigate('Canvas', { pieceIds: [pieceId] })}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -gutter },
  strip: { paddingLeft: gutter, paddingRight: gutter - space.md },
  tile: { width: 136, marginRight: space.md },
});

export default RelatedOutfits;
