import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLookActions, type ProposedLook } from '../../hooks/useLookActions.ts';
import Button from '../common/Button.tsx';

type Props = { look: ProposedLook };

/** A look that is saved already opens as that outfit, so saving it from the canvas makes no second one. */
const OpenInCanvasButton = ({ look }: Props): ReactElement => {
  const { t } = useTranslation('canvas');
  const navigation = useNavigation();
  const { savedAs } = useLookActions();

  const open = (): void => {
    const outfit = savedAs(look.pieceIds);
    navigation.navigate('Canvas', outfit ? { outfitId: outfit.id } : look);
  };

  return <Button kind="secondary" icon="gesture-tap" label={t('open')} onPress={open} />;
};

export default OpenInCanvasButton;
