import type { Piece } from '@pleat/core/records/piece';
import type { Category } from '@pleat/core/vocabulary/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClosetView } from '../../hooks/useClosetView.ts';
import { space } from '../../styles/metrics.ts';
import EmptyState from '../common/EmptyState.tsx';
import SearchField from '../common/SearchField.tsx';
import Sheet from '../common/Sheet.tsx';
import ClosetBrowser from './ClosetBrowser.tsx';
import ClosetFilters from './ClosetFilters.tsx';

type Props = {
  title: string;
  /** Given when several can be chosen; the tiles then show check circles. */
  chosenIds?: readonly string[];
  onPress: (piece: Piece) => void;
  onClose: () => void;
  category?: Category;
  footer?: ReactNode;
};

/** The closet in a sheet, for choosing pieces. Its filters are its own. */
const ClosetTray = ({ chosenIds, onPress, category, ...sheet }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const view = useClosetView(category);

  const addPiece = (): void => {
    sheet.onClose();
    navigation.navigate('AddPiece');
  };

  return (
    <Sheet tall {...sheet}>
      <View style={styles.tools}>
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={view.settings.search}
            onChange={(search) => view.change({ search })}
          />
        </View>
        <ClosetFilters view={view} />
      </View>
      <ClosetBrowser
        view={view}
        behaviorOf={(piece) => ({ checked: chosenIds?.includes(piece.id), onPress: () => onPress(piece) })}
        empty={
          <EmptyState icon="hanger" title={t('empty.title')} action={{ label: t('empty.action'), onPress: addPiece }} />
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', paddingRight: space.sm },
  search: { flex: 1, marginRight: -space.sm },
});

export default ClosetTray;
