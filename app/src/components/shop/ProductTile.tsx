import type { ShopProduct } from '@pleat/core/api/shop';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFavoriteProduct } from '../../hooks/useFavoriteProduct.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import Icon from '../common/Icon.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Picture from '../common/Picture.tsx';
import Touchable from '../common/Touchable.tsx';
import TryOnBadge from '../tryOn/TryOnBadge.tsx';

type Props = { product: ShopProduct; faded: boolean };

/** A product's picture, with its heart and its way into try-on. */
const ProductTile = ({ product, faded }: Props): ReactElement => {
  const { t } = useTranslation('shop');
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
        style={styles.heart}
      >
        <IconDisc icon={favorite ? 'heart' : 'heart-outline'} fill={favorite ? 'accent' : 'page'} size={34} />
      </Touchable>
      {tryOnEligible && <TryOnBadge subject={{ productIds: [id] }} name={title} style={styles.tryOn} />}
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
  heart: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tryOn: { bottom: 0, left: space.sm },
});

export default ProductTile;
