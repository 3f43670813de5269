import type { PublicMember } from '@pleat/core/api/members';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Avatar from '../common/Avatar.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { member: PublicMember; detail?: string; onPress?: () => void; trailing?: ReactNode };

const MemberRow = ({ member, detail, onPress, trailing }: Props): ReactElement => {
  const who = (
    <>
      <Avatar member={member} size={touchTarget} />
      <View style={styles.words}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {member.displayName}
        </AppText>
        {!!detail && (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable role="link" onPress={onPress} style={[styles.row, styles.words]}>
          {who}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.words]}>{who}</View>
      )}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

export default MemberRow;
