import { followLists, type MemberProfile } from '@pleat/core/api/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Figures from '../common/Figures.tsx';

type Props = { member: MemberProfile };

const MemberFigures = ({ member }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const lists = followLists.map((list) => ({
    label: t(`member.${list}`),
    value: member[list].toLocaleString(),
    onPress: () => navigation.navigate('Follows', { id: member.id, list }),
  }));
  return <Figures figures={[{ label: t('member.looks'), value: member.looks.toLocaleString() }, ...lists]} />;
};

export default MemberFigures;
