import type { Outfit } from '@pleat/core/records/outfit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter } from '../../styles/metrics.ts';
import IconButton from '../common/IconButton.tsx';
import OutfitCover from './OutfitCover.tsx';

type Props = { outfit: Outfit };

/** The look across the top of a padded page, with the way to the canvas in its corner. */
const OutfitHero = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  return (
    <View style={styles.hero}>
      <View accessible role="img" aria-label={t('picture', { name: outfit.name })} style={styles.look}>
        <OutfitCover look={outfit} size="full" />
      </View>
      <IconButton
        icon="pencil-outline"
        fill="accent"
        label={t('edit')}
        onPress={() => navigation.navigate('Canvas', { outfitId: outfit.id })}
        style={styles.edit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', margin: -gutter, marginBottom: 0, backgroundColor: colors.tile },
  look: { width: '82%' },
  edit: { position: 'absolute', right: gutter, bottom: gutter },
});

export default OutfitHero;
