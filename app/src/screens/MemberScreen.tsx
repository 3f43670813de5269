import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText.tsx';
import Avatar from '../components/common/Avatar.tsx';
import CommunityPage from '../components/explore/CommunityPage.tsx';
import MemberActions from '../components/explore/MemberActions.tsx';
import MemberFigures from '../components/explore/MemberFigures.tsx';
import MemberLooks from '../components/explore/MemberLooks.tsx';
import MemberMenu from '../components/explore/MemberMenu.tsx';
import { useMember } from '../hooks/useMember.ts';
import { useProfile } from '../hooks/useRecords.ts';
import { space } from '../styles/metrics.ts';

type Props = StaticScreenProps<{ id: string }>;

const MemberScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const { id } = route.params;
  const query = useMember(id);
  const own = useProfile().id === id;

  return (
    <CommunityPage query={query} gone={t('member.gone')} menu={(member) => !own && <MemberMenu member={member} />}>
      {(member) => (
        <MemberLooks
          id={id}
          header={
            <>
              <View style={styles.who}>
                <Avatar member={member} size={64} />
                <AppText variant="title" role="heading" numberOfLines={2} style={styles.name}>
                  {member.displayName}
                </AppText>
              </View>
              <MemberFigures member={member} />
              {!own && <MemberActions member={member} />}
            </>
          }
        />
      )}
    </CommunityPage>
  );
};

const styles = StyleSheet.create({
  who: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.xs },
  name: { flex: 1, minWidth: 0 },
});

export default MemberScreen;
