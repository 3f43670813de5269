import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLooks } from '../../hooks/useLooks.ts';
import { memberPath } from '../../hooks/useMember.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import EmptyState from '../common/EmptyState.tsx';
import LookGrid from './LookGrid.tsx';
import LookTile from './LookTile.tsx';

type Props = { id: string; header: ReactNode };

const MemberLooks = ({ id, header }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const query = useLooks(`${memberPath(id)}/looks`);
  const invitation = useProfile().id === id && {
    message: t('empty.own'),
    action: {
      label: t('empty.latest.action'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Outfits' }, { pop: true }),
    },
  };
  return (
    <LookGrid
      query={query}
      header={header}
      renderTile={(look) => <LookTile look={look} />}
      empty={<EmptyState icon="cards-outline" title={t('empty.member')} {...invitation} />}
    />
  );
};

export default MemberLooks;
