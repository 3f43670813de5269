import type { ShopProduct } from '@pleat/core/api/shop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import ProductCard from './ProductCard.tsx';

type Props = { products: readonly ShopProduct[] };

/** A few products in two columns, inside a page that scrolls. */
const ProductGrid = ({ products }: Props): ReactElement => (
  <View style={styles.grid}>
    {products.map((product) => (
      <View key={product.id} style={styles.cell}>
        <ProductCard product={product} />
      </View>
    ))}
  </View>
);

const halfGap = space.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -halfGap },
  cell: { width: '50%', padding: halfGap },
});

export default ProductGrid;
