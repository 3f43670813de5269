import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DetailHeader from '../components/common/DetailHeader.tsx';
import PillRow from '../components/common/PillRow.tsx';
import Screen from '../components/common/Screen.tsx';
import FavoriteGrid from '../components/shop/FavoriteGrid.tsx';
import FindPage from '../components/shop/FindPage.tsx';
import { useShopping } from '../hooks/useShopping.ts';
import { space } from '../styles/metrics.ts';

type Props = StaticScreenProps<{ pieceId?: string } | undefined>;

const tabs = ['find', 'favorites'] as const;

const ShoppingScreen = ({ route: { params } }: Props): ReactElement => {
  const { t } = useTranslation('shop');
  const [tab, setTab] = useState<(typeof tabs)[number]>('find');
  const shopping = useShopping(params?.pieceId);

  return (
    <Screen>
      <DetailHeader title={t('title')} />
      <View style={styles.tabs}>
        <PillRow
          pinned
          options={tabs.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'find' ? <FindPage shopping={shopping} /> : <FavoriteGrid onFind={() => setTab('find')} />}
    </Screen>
  );
};

const styles = StyleSheet.create({ tabs: { paddingTop: space.sm } });

export default ShoppingScreen;
