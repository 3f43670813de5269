import { favoritePageSchema } from '@pleat/core/api/shop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { favoritesPath } from '../../hooks/useFavoriteProduct.ts';
import { useKeptList } from '../../hooks/useKeptList.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import EmptyState from '../common/EmptyState.tsx';
import Notice from '../common/Notice.tsx';
import LookGrid from '../explore/LookGrid.tsx';
import ProductCard from './ProductCard.tsx';

type Props = { onFind: () => void };

const FavoriteGrid = ({ onFind }: Props): ReactElement => {
  const { t } = useTranslation('shop');
  const online = useOnline();
  const query = useKeptList(favoritesPath, favoritePageSchema);

  return (
    <>
      {!online && !!query.data?.length && <Notice icon="cloud-off-outline" message={t('favorites.offline')} />}
      <LookGrid
        query={query}
        renderTile={(product) => <ProductCard product={product} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
            action={{ label: t('form.find'), onPress: onFind }}
          />
        }
      />
    </>
  );
};

export default FavoriteGrid;
