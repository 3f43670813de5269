import { brandsOf, suggestBrands } from '@pleat/core/closet/brands';
import { type ReactElement, useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import Chip from '../common/Chip.tsx';
import Strip from '../common/Strip.tsx';

type Props = { typed: string; onChoose: (brand: string) => void };

const BrandSuggestions = ({ typed, onChoose }: Props): ReactElement | null => {
  const pieces = useRecords('piece');
  const brands = useMemo(() => brandsOf(pieces), [pieces]);
  const suggested = suggestBrands(brands, typed);

  if (suggested.length === 0) return null;
  return (
    <Strip bleed>
      {suggested.map((brand) => (
        <Chip key={brand} label={brand} onPress={() => onChoose(brand)} />
      ))}
    </Strip>
  );
};

export default BrandSuggestions;
