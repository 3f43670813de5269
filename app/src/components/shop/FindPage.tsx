import { budgetSchema } from '@pleat/core/api/shop';
import { formatMoney } from '@pleat/core/money/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline.ts';
import type { Shopping } from '../../hooks/useShopping.ts';
import { gutter, space } from '../../styles/metrics.ts';
import AiStatus from '../ai/AiStatus.tsx';
import Button from '../common/Button.tsx';
import EmptyState from '../common/EmptyState.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import Notice from '../common/Notice.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import SetsPage from './SetsPage.tsx';
import ShoppingForm from './ShoppingForm.tsx';

type Props = { shopping: Shopping };

const FindPage = ({ shopping }: Props): ReactElement => {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const online = useOnline();
  const { currency, soldIn, wish, request, find } = shopping;
  const { output } = request;
  const cheapest = output?.cheapest;

  if (output?.sets.length) return <SetsPage shopping={shopping} output={output} />;
  if (soldIn?.length === 0)
    return <EmptyState icon="store-off-outline" title={t('noCatalog.title')} message={t('noCatalog.message')} />;
  if (soldIn && !soldIn.includes(currency)) {
    return (
      <EmptyState
        icon="cash-remove"
        title={t('otherCurrency.title', { currency })}
        message={t('otherCurrency.message', { currencies: soldIn.join(', ') })}
        action={{ label: t('otherCurrency.action'), onPress: () => navigation.navigate('Settings') }}
      />
    );
  }

  return (
    <>
      <View style={styles.status}>
        <AiStatus request={request} />
        {!!cheapest && (
          <Notice
            inline
            message={t('tooLittle', {
              budget: formatMoney(output.budget, output.currency),
              cheapest: formatMoney(cheapest, output.currency),
            })}
            action={
              budgetSchema.safeParse(cheapest).success
                ? { label: t('showCheapest'), onPress: () => find(cheapest) }
                : undefined
            }
          />
        )}
      </View>
      <ScrollPage>
        <ShoppingForm shopping={shopping} />
      </ScrollPage>
      <FloatingBar>
        <Button
          icon="magnify"
          label={t('form.find')}
          disabled={!online}
          busy={request.status === 'waiting'}
          onPress={() => find(wish.budget)}
        />
      </FloatingBar>
    </>
  );
};

const styles = StyleSheet.create({ status: { paddingHorizontal: gutter, gap: space.sm } });

export default FindPage;
