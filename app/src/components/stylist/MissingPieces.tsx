import type { MissingCategories } from '@pleat/core/api/stylist';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState.tsx';

type Props = { missing: MissingCategories; onLeave?: () => void };

/** Says what the closet lacks for a look, and leads to where that is put right. */
const MissingPieces = ({ missing, onLeave }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const navigation = useNavigation();
  const washable = missing.inLaundry.length > 0;

  const fix = (): void => {
    onLeave?.();
    if (washable) navigation.navigate('Laundry');
    else navigation.navigate('AddPiece');
  };

  return (
    <EmptyState
      icon={washable ? 'washing-machine' : 'hanger'}
      title={t('missing.title')}
      message={missing.message}
      action={{ label: t(washable ? 'missing.wash' : 'missing.add'), onPress: fix }}
    />
  );
};

export default MissingPieces;
