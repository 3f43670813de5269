import type { ShopOutput } from '@pleat/core/api/shop';
import { formatMoney } from '@pleat/core/money/format';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePieces } from '../../hooks/usePieces.ts';
import type { Shopping } from '../../hooks/useShopping.ts';
import AiStatus from '../ai/AiStatus.tsx';
import PieceStrip from '../closet/PieceStrip.tsx';
import AppText from '../common/AppText.tsx';
import DetailRow from '../common/DetailRow.tsx';
import ProgressBar from '../common/ProgressBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import TipsCard from '../common/TipsCard.tsx';
import TryOnButton from '../tryOn/TryOnButton.tsx';
import ProductGrid from './ProductGrid.tsx';

type Props = { shopping: Shopping; output: ShopOutput };

const SetsPage = ({ shopping: { wish, base: chosen, request }, output }: Props): ReactElement => {
  const { t } = useTranslation(['shop', 'terms', 'stylist']);
  const { sets, basePieceIds, budget, currency } = output;
  const base = usePieces(basePieceIds);
  const money = (amount: string): string => formatMoney(amount, currency);
  const asked = [
    t(`terms:occasion.${wish.occasion}`),
    wish.conditions && t(`stylist:conditions.${wish.conditions}`),
    money(budget),
  ];

  return (
    <ScrollPage>
      <AiStatus request={request} />
      <DetailRow label={compact(asked).join(' · ')} value={t('change')} onPress={request.reset} />
      {base.length > chosen.length && (
        <AppText tone="secondary">{t('ownStopgaps', { count: base.length - chosen.length })}</AppText>
      )}
      {base.length > 0 && <PieceStrip pieces={base} />}
      {sets.map(({ total, products, reasons }, index) => (
        <Section
          key={index}
          title={t('set.title', { number: index + 1 })}
          hint={t('set.total', { total: money(total), budget: money(budget) })}
          action={
            products.some(({ tryOnEligible }) => tryOnEligible) && (
              <TryOnButton
                subject={{ productIds: products.map(({ id }) => id), pieceIds: base.map(({ id }) => id) }}
                label={t('set.tryOn')}
                accessibilityLabel={t('set.tryOnNamed', { number: index + 1 })}
              />
            )
          }
        >
          <ProgressBar label={t('set.spent')} progress={Number(total) / Number(budget)} />
          <ProductGrid products={products} />
          <TipsCard title={t('set.reasons')} lines={reasons} />
        </Section>
      ))}
    </ScrollPage>
  );
};

export default SetsPage;
