import type { PublicMember } from '@pleat/core/api/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocks } from '../../hooks/useBlocks.ts';
import OptionCard from '../common/OptionCard.tsx';

type Props = { member: PublicMember; onDone: () => void };

/** Leaves the page afterwards, since the block takes away what it showed. */
const BlockOption = ({ member, onDone }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const { block } = useBlocks();

  const ask = async (): Promise<void> => {
    if (!(await block(member))) return;
    onDone();
    navigation.goBack();
  };

  return (
    <OptionCard
      leading="cancel"
      title={t('block.action', { name: member.displayName })}
      description={t('block.hint')}
      onPress={ask}
    />
  );
};

export default BlockOption;
