import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PieceTile from '../components/closet/PieceTile.tsx';
import AppText from '../components/common/AppText.tsx';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import PillRow from '../components/common/PillRow.tsx';
import Screen from '../components/common/Screen.tsx';
import TileGrid from '../components/common/TileGrid.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useLaundry } from '../hooks/useLaundry.ts';
import { gutter, space } from '../styles/metrics.ts';

const LaundryScreen = (): ReactElement => {
  const { t } = useTranslation(['closet', 'terms']);
  const { stage, stages, showStage, pieces, load, toggle, canAdvance, advance } = useLaundry();

  return (
    <Screen>
      <DetailHeader title={t('laundry.title')} />
      <SyncNotice />
      <View style={styles.top}>
        <PillRow
          bleed
          options={stages.map((option) => ({ ...option, label: t(`terms:laundry.${option.value}`) }))}
          value={stage}
          onChange={showStage}
        />
        {pieces.length > 0 && (
          <AppText variant="detail" tone="secondary">
            {t('laundry.hint')}
          </AppText>
        )}
      </View>
      {pieces.length === 0 ? (
        <EmptyState
          icon="washing-machine"
          title={t(`laundry.${stage}.empty`)}
          message={t(`laundry.${stage}.emptyHint`)}
        />
      ) : (
        <>
          <TileGrid
            items={pieces}
            columns={3}
            query={stage}
            renderTile={(piece) => (
              <PieceTile piece={piece} checked={load.includes(piece)} onPress={() => toggle(piece.id)} />
            )}
          />
          <FloatingBar>
            <Button
              label={t(`laundry.${stage}.advance`, { count: load.length })}
              disabled={!canAdvance}
              onPress={advance}
            />
          </FloatingBar>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ top: { padding: gutter, paddingBottom: space.xs, gap: space.md } });

export default LaundryScreen;
