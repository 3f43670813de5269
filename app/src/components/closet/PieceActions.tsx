import type { Piece } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffersTryOn } from '../../hooks/useTryOnEngine.ts';
import { space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import TryOnButton from '../tryOn/TryOnButton.tsx';

type Props = { piece: Piece };

const PieceActions = ({ piece: { id, laundry, archived } }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'shop']);
  const navigation = useNavigation();
  const offersTryOn = useOffersTryOn();

  return (
    <View style={styles.actions}>
      {laundry === 'clean' && !archived && (
        <Button icon="creation" label={t('styleIt')} onPress={() => navigation.navigate('AiOutfit', { pieceId: id })} />
      )}
      <ButtonRow fitted>
        {offersTryOn && <TryOnButton subject={{ pieceIds: [id] }} />}
        {!archived && (
          <Button
            kind="secondary"
            icon="shopping-outline"
            label={t('shop:forPiece')}
            onPress={() => navigation.navigate('Shopping', { pieceId: id })}
          />
        )}
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({ actions: { gap: space.md } });

export default PieceActions;
