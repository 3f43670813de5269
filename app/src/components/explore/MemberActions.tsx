import type { MemberProfile } from '@pleat/core/api/members';
import type { ReactElement } from 'react';
import ButtonRow from '../common/ButtonRow.tsx';
import MessageButton from '../messages/MessageButton.tsx';
import FollowButton from './FollowButton.tsx';

type Props = { member: MemberProfile };

/** What can be done with another member, side by side. */
const MemberActions = ({ member }: Props): ReactElement => (
  <ButtonRow>
    <FollowButton prominent member={member} />
    <MessageButton memberId={member.id} />
  </ButtonRow>
);

export default MemberActions;
