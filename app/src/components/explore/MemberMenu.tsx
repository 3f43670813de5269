import type { PublicMember } from '@pleat/core/api/members';
import type { ReactElement } from 'react';
import ReportOption from '../moderation/ReportOption.tsx';
import BlockOption from './BlockOption.tsx';
import MoreMenu from './MoreMenu.tsx';

type Props = { member: PublicMember };

/** The options on another member's profile. */
const MemberMenu = ({ member }: Props): ReactElement => (
  <MoreMenu title={member.displayName}>
    {(close) => [
      <ReportOption key="report" targetType="user" targetId={member.id} onDone={close} />,
      <BlockOption key="block" member={member} onDone={close} />,
    ]}
  </MoreMenu>
);

export default MemberMenu;
