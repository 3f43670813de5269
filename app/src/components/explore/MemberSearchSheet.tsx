import { memberPageSchema, shortestMemberSearch, type PublicMember } from '@pleat/core/api/members';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi.ts';
import EmptyState from '../common/EmptyState.tsx';
import SearchField from '../common/SearchField.tsx';
import Sheet from '../common/Sheet.tsx';
import MemberList from './MemberList.tsx';
import MemberRow from './MemberRow.tsx';

type Props = { title: string; onPick: (member: PublicMember) => unknown; onClose: () => void };

const MemberSearchSheet = ({ title, onPick, onClose }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const api = useApi();
  const [typed, setTyped] = useState('');
  const q = typed.trim().slice(0, 100);
  const enabled = q.length >= shortestMemberSearch;
  const query = useQuery({
    queryKey: ['/members', q],
    queryFn: async ({ signal }) => (await api.get('/members', memberPageSchema, { query: { q }, signal })).items,
    enabled,
    placeholderData: keepPreviousData,
  });

  const choose = (member: PublicMember): void => {
    onClose();
    onPick(member);
  };

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField autoFocus label={t('member.searchLabel')} value={typed} onChange={setTyped} />
      {enabled ? (
        <MemberList
          query={query}
          renderRow={(member) => <MemberRow member={member} onPress={() => choose(member)} />}
          empty={<EmptyState icon="account-question-outline" title={t('member.noMatch')} />}
        />
      ) : (
        <EmptyState icon="account-search-outline" title={t('member.searchPrompt')} />
      )}
    </Sheet>
  );
};

export default MemberSearchSheet;
