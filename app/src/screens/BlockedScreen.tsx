import { memberPageSchema } from '@pleat/core/api/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import Screen from '../components/common/Screen.tsx';
import MemberList from '../components/explore/MemberList.tsx';
import MemberRow from '../components/explore/MemberRow.tsx';
import { useBlocks } from '../hooks/useBlocks.ts';
import { usePagedQuery } from '../hooks/usePagedQuery.ts';

const BlockedScreen = (): ReactElement => {
  const { t } = useTranslation('explore');
  const query = usePagedQuery('/blocks', memberPageSchema);
  const { unblock } = useBlocks();

  return (
    <Screen>
      <DetailHeader title={t('block.list')} />
      <MemberList
        query={query}
        renderRow={(member) => (
          <MemberRow
            member={member}
            trailing={
              <Button
                kind="secondary"
                label={t('block.lift')}
                accessibilityLabel={t('block.liftLabel', { name: member.displayName })}
                onPress={() => unblock(member)}
              />
            }
          />
        )}
        empty={<EmptyState icon="cancel" title={t('block.none')} message={t('block.noneHint')} />}
      />
    </Screen>
  );
};

export default BlockedScreen;
