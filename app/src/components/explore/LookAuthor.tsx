import type { PublicLook } from '@pleat/core/api/explore';
import { localDay } from '@pleat/core/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useMember } from '../../hooks/useMember.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import FollowButton from './FollowButton.tsx';
import MemberRow from './MemberRow.tsx';

type Props = { look: PublicLook };

const LookAuthor = ({ look: { author, publishedAt } }: Props): ReactElement => {
  const navigation = useNavigation();
  const dayLabel = useDayLabel();
  const { data: member } = useMember(author.id);
  const own = useProfile().id === author.id;
  return (
    <MemberRow
      member={author}
      detail={dayLabel(localDay(new Date(publishedAt)))}
      onPress={() => navigation.navigate('Member', { id: author.id })}
      trailing={member && !own && <FollowButton member={member} />}
    />
  );
};

export default LookAuthor;
