import { productPageSchema, type ProductQuery } from '@pleat/core/api/shop';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery.ts';
import ProductGrid from './ProductGrid.tsx';

type Props = { gap: ProductQuery };

/** Products that would fill a gap in the closet. The advice stands without them, so nothing shows until some arrive. */
const GapProducts = ({ gap: { subcategory, color } }: Props): ReactNode => {
  const { data: products = [] } = usePagedQuery('/shop/products', productPageSchema, { subcategory, color });
  return products.length > 0 && <ProductGrid products={products} />;
};

export default GapProducts;
