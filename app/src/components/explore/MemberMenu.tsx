import type { PublicMember } from '@pleat/core/api/members';
import type { ReactElement } from 'react';
import BlockOption from './BlockOption.tsx';
import MoreMenu from './MoreMenu.tsx';

type Props = { member: PublicMember };

/** The options on another member's profile. */
const MemberMenu = ({ member }: Props): ReactElement => (
  <MoreMenu title={member.displayName}>
    {(close) => [<BlockOption key="block" member={member} onDone={close} />]}
  </MoreMenu>
);

export default MemberMenu;
