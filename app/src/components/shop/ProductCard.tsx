import type { FavoriteProduct, ShopProduct } from '@pleat/core/api/shop';
import { formatMoney } from '@pleat/core/money/format';
import { makesLooks } from '@pleat/core/stylist/analysis';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { toast } from '../../stores/overlays.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Icon from '../common/Icon.tsx';
import Touchable from '../common/Touchable.tsx';
import ProductTile from './ProductTile.tsx';

type Props = { product: ShopProduct & Partial<FavoriteProduct> };

const ProductCard = ({ product }: Props): ReactElement => {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const {
    title,
    price,
    currency,
    storeName,
    storeUrl,
    category,
    newLooks,
    alreadyOwned,
    was,
    available = true,
  } = product;

  return (
    <View role="group" aria-label={title} style={styles.card}>
      <ProductTile product={product} faded={!available} />
      <AppText variant="chip" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="cardTitle">{available ? formatMoney(price, currency) : t('product.gone')}</AppText>
      {available && was && (
        <AppText variant="caption" tone="accentText">
          {t('product.was', { price: formatMoney(was.price, was.currency) })}
        </AppText>
      )}
      <AppText variant="caption" tone="secondary">
        {t(makesLooks(category) ? 'product.newLooks' : 'product.finishes', { count: newLooks })}
      </AppText>
      <Touchable
        role="link"
        aria-label={t('product.open', { title, storeName })}
        onPress={() => void Linking.openURL(storeUrl).catch(() => toast(t('product.cannotOpen')))}
        style={styles.row}
      >
        <AppText variant="chip" tone="accentText" numberOfLines={1} style={styles.words}>
          {storeName}
        </AppText>
        <Icon name="open-in-new" size={16} color={colors.accentText} />
      </Touchable>
      {alreadyOwned && (
        <Touchable
          role="link"
          onPress={() => navigation.navigate('Piece', { id: alreadyOwned.id })}
          style={[styles.row, styles.warning]}
        >
          <Icon name="alert-outline" size={16} />
          <AppText variant="caption" numberOfLines={3} style={styles.words}>
            {t('product.owned', { name: alreadyOwned.name })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs / 2 },
  title: { marginTop: space.xs },
  row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  warning: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.accentSoft },
  words: { flexShrink: 1 },
});

export default ProductCard;
