import { duplicateOutfit } from '@pleat/core/outfits/duplicate';
import type { Outfit } from '@pleat/core/records/outfit';
import { StackActions, useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { toast } from '../../stores/overlays.ts';
import { space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import SendLookButton from '../messages/SendLookButton.tsx';
import PlanSheet from '../plan/PlanSheet.tsx';
import TryOnButton from '../tryOn/TryOnButton.tsx';
import ShareImageButton from './ShareImageButton.tsx';

type Props = { outfit: Outfit };

/** Planning, then everything else that can be done with an outfit, two to a row. */
const OutfitActions = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation(['outfits', 'stylist']);
  const navigation = useNavigation();
  const edits = useEdits();
  const [planning, setPlanning] = useState(false);

  const duplicate = async (): Promise<void> => {
    const id = await edits.create(
      'outfit',
      duplicateOutfit(outfit, (name) => t('copyName', { name })),
    );
    navigation.dispatch(StackActions.push('Outfit', { id }));
    toast(t('duplicated'));
  };

  const actions = [
    <Button
      key="check"
      kind="secondary"
      icon="star-check-outline"
      label={t('stylist:check.title')}
      onPress={() => navigation.navigate('OutfitCheck', { outfitId: outfit.id })}
    />,
    <SendLookButton key="send" look={{ id: outfit.id, name: outfit.name }} />,
    <ShareImageButton key="share" outfit={outfit} />,
    <Button key="duplicate" kind="secondary" icon="content-copy" label={t('duplicate')} onPress={duplicate} />,
  ];

  return (
    <View style={styles.actions}>
      <Button icon="calendar-plus" label={t('plan')} onPress={() => setPlanning(true)} />
      <TryOnButton subject={{ outfitId: outfit.id }} />
      {chunk(actions, 2).map((pair, row) => (
        <ButtonRow key={row}>{pair}</ButtonRow>
      ))}
      {planning && <PlanSheet look={outfit} onClose={() => setPlanning(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({ actions: { gap: space.md } });

export default OutfitActions;
