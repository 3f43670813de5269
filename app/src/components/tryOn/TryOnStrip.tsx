import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTryOns } from '../../hooks/useTryOns.ts';
import { space } from '../../styles/metrics.ts';
import Section from '../common/Section.tsx';
import Strip from '../common/Strip.tsx';
import TryOnTile from './TryOnTile.tsx';

type Props = { outfitId?: string };

/** The latest try-ons, or those saved to an outfit. With none to show, it draws nothing. */
const TryOnStrip = ({ outfitId }: Props): ReactElement | null => {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { data: tryOns = [] } = useTryOns(outfitId);
  if (tryOns.length === 0) return null;

  const seeAll = { label: t('history.all'), onPress: () => navigation.navigate('TryOnHistory') };
  const heading = outfitId
    ? { title: t('history.onOutfit'), hint: t('history.onOutfitHint') }
    : { title: t('history.recent'), link: seeAll };

  return (
    <Section {...heading}>
      <Strip bleed gap={space.md}>
        {tryOns.map((tryOn) => (
          <TryOnTile
            key={tryOn.id}
            tryOn={tryOn}
            onPress={() => navigation.navigate('TryOnResult', { id: tryOn.id })}
            style={styles.tile}
          />
        ))}
      </Strip>
    </Section>
  );
};

const styles = StyleSheet.create({ tile: { width: 150 } });

export default TryOnStrip;
