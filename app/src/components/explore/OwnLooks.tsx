import type { ReactElement } from 'react';
import { useMember } from '../../hooks/useMember.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import MemberFigures from './MemberFigures.tsx';
import MemberLooks from './MemberLooks.tsx';

/** The member's own followers and public looks, for their Profile. */
const OwnLooks = (): ReactElement => {
  const { id } = useProfile();
  const { data: member } = useMember(id);
  return <MemberLooks id={id} header={member && <MemberFigures member={member} />} />;
};

export default OwnLooks;
