import type { ShopProduct } from '@pleat/core/api/shop';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFavoriteProduct } from '../../hooks/useFavoriteProduct.ts';
import { useTryOnEngine } from '../../hooks/useTryOnEngine.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import Badge from '../common/Badge.tsx';
import Icon from '../common/Icon.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Picture from '../common/Picture.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { product: ShopProduct; faded: boolean };

/** A product's picture, with its heart and its way into try-on. */
const ProductTile = ({ product, faded }: Props): ReactElement => {
  const { t } = useTranslation(['shop', 'tryOn']);
  const navigation = useNavigation();
  const engine = useTryOnEngine();
  const { favorite, toggle } = useFavoriteProduct(product);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { id, title, imageUrl, tryOnEligible } = product;

  return (
    <View style={styles.tile}>
      {loadedUrl !== imageUrl && <Icon name="hanger" size={40} color={colors.border} />}
      <View style={[styles.picture, faded && styles.faded]}>
        <Picture url={imageUrl} onLoad={() => setLoadedUrl(imageUrl)} />
      </View>
      <Touchable
        aria-label={t(favorite ? 'product.unfavorite' : 'product.favorite', { title })}
        onPress={toggle}
        style={[styles.corner, styles.heart]}
      >
        <IconDisc icon={favorite ? 'heart' : 'heart-outline'} fill={favorite ? 'accent' : 'page'} size={34} />
      </Touchable>
      {tryOnEligible && engine.state !== 'unavailable' && (
        <Touchable
          aria-label={t('product.tryOn', { title })}
          onPress={() => navigation.navigate('TryOn', { productIds: [id] })}
          style={[styles.corner, styles.tryOn]}
        >
          <Badge icon="human" label={t('tryOn:action')} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  picture: { position: 'absolute', inset: space.md },
  faded: { opacity: 0.4 },
  corner: {
    position: 'absolute',
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  heart: { top: 0, right: 0 },
  tryOn: { bottom: 0, left: space.sm },
});

export default ProductTile;
