import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText.tsx';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import Screen from '../components/common/Screen.tsx';
import SelectionHeader from '../components/common/SelectionHeader.tsx';
import LookGrid from '../components/explore/LookGrid.tsx';
import TryOnTile from '../components/tryOn/TryOnTile.tsx';
import { useSelection } from '../hooks/useSelection.ts';
import { useTryOnDeletion, useTryOns } from '../hooks/useTryOns.ts';

const TryOnHistoryScreen = (): ReactElement => {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const query = useTryOns();
  const tryOns = query.data ?? [];
  const selection = useSelection(tryOns);
  const deleteTryOns = useTryOnDeletion();
  const open = (id: string): void => navigation.navigate('TryOnResult', { id });

  return (
    <Screen>
      {selection.active ? <SelectionHeader selection={selection} /> : <DetailHeader title={t('history.title')} />}
      <LookGrid
        query={query}
        header={
          tryOns.length > 1 && (
            <AppText variant="detail" tone="secondary">
              {t('history.hint')}
            </AppText>
          )
        }
        renderTile={(tryOn) => (
          <TryOnTile
            tryOn={tryOn}
            checked={selection.checked(tryOn.id)}
            onPress={() => (selection.active ? selection.toggle(tryOn.id) : open(tryOn.id))}
            onLongPress={() => selection.toggle(tryOn.id)}
          />
        )}
        empty={
          <EmptyState
            icon="human"
            title={t('history.empty')}
            message={t('history.emptyMessage')}
            action={{ label: t('action'), onPress: () => navigation.navigate('TryOn', undefined, { pop: true }) }}
          />
        }
      />
      {selection.active && (
        <FloatingBar>
          <Button
            kind="danger"
            icon="trash-can-outline"
            label={t('delete.selected', { count: selection.chosen.length })}
            onPress={() => deleteTryOns(selection.chosen, selection.clear)}
          />
        </FloatingBar>
      )}
    </Screen>
  );
};

export default TryOnHistoryScreen;
