import type { MemberProfile } from '@pleat/core/api/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunityCache } from '../../hooks/useCommunityCache.ts';
import { useServerSwitch } from '../../hooks/useServerSwitch.ts';
import Button from '../common/Button.tsx';

type Props = { member: MemberProfile; prominent?: boolean };

const FollowButton = ({ member: { id, displayName: name, followed }, prominent }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const cache = useCommunityCache();
  const turn = useServerSwitch();

  const toggle = async (): Promise<void> => {
    if (!(await turn(`/follows/${id}`, !followed))) return;
    cache.patch(id, 'followed', !followed);
    void cache.reload();
  };

  return (
    <Button
      kind={prominent && !followed ? 'primary' : 'secondary'}
      icon={followed ? 'check' : 'plus'}
      label={t(followed ? 'member.followed' : 'member.follow')}
      accessibilityLabel={t(followed ? 'member.unfollowLabel' : 'member.followLabel', { name })}
      onPress={toggle}
    />
  );
};

export default FollowButton;
