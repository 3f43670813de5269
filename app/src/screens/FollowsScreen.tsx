import { memberPageSchema, type FollowList } from '@pleat/core/api/members';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import Screen from '../components/common/Screen.tsx';
import MemberList from '../components/explore/MemberList.tsx';
import MemberRow from '../components/explore/MemberRow.tsx';
import { memberPath } from '../hooks/useMember.ts';
import { usePagedQuery } from '../hooks/usePagedQuery.ts';
import { isRefusal } from '../services/api/ApiError.ts';

type Props = StaticScreenProps<{ id: string; list: FollowList }>;

const FollowsScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const { id, list } = route.params;
  const query = usePagedQuery(`${memberPath(id)}/${list}`, memberPageSchema);

  if (isRefusal(query.error)) return <MissingPage icon="eye-off-outline" title={t('member.gone')} />;
  return (
    <Screen>
      <DetailHeader title={t(`member.${list}`)} />
      <MemberList
        query={query}
        renderRow={(member) => (
          <MemberRow member={member} onPress={() => navigation.navigate('Member', { id: member.id })} />
        )}
        empty={<EmptyState icon="account-multiple-outline" title={t(`member.none.${list}`)} />}
      />
    </Screen>
  );
};

export default FollowsScreen;
