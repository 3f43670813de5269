import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../components/common/Avatar.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import Icon from '../components/common/Icon.tsx';
import IconButton from '../components/common/IconButton.tsx';
import OptionCard from '../components/common/OptionCard.tsx';
import PillRow from '../components/common/PillRow.tsx';
import Screen from '../components/common/Screen.tsx';
import OwnLooks from '../components/explore/OwnLooks.tsx';
import InsightsPage from '../components/insights/InsightsPage.tsx';
import QueueLink from '../components/moderation/QueueLink.tsx';
import ActivityList from '../components/profile/ActivityList.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useProfile } from '../hooks/useRecords.ts';
import { gutter, space } from '../styles/metrics.ts';

const pages = ['insights', 'looks', 'activity'] as const;

const ProfileScreen = (): ReactElement => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const profile = useProfile();
  const [page, setPage] = useState<(typeof pages)[number]>('insights');

  return (
    <Screen>
      <DetailHeader title={t('title')}>
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </DetailHeader>
      <SyncNotice />
      <View style={styles.top}>
        <OptionCard
          leading={<Avatar member={profile} size={64} />}
          title={profile.displayName}
          description={t('style.edit')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('StyleProfile')}
        />
        <QueueLink />
      </View>
      <PillRow
        pinned
        options={pages.map((value) => ({ value, label: t(`pages.${value}`) }))}
        value={page}
        onChange={setPage}
      />
      {page === 'insights' && <InsightsPage />}
      {page === 'looks' && <OwnLooks />}
      {page === 'activity' && <ActivityList />}
    </Screen>
  );
};

const styles = StyleSheet.create({ top: { padding: gutter, paddingBottom: space.md, gap: space.md } });

export default ProfileScreen;
