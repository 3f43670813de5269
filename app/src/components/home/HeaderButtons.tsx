import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import Avatar from '../common/Avatar.tsx';
import Touchable from '../common/Touchable.tsx';
import InboxButton from '../messages/InboxButton.tsx';

const HeaderButtons = (): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <>
      <InboxButton />
      <Touchable aria-label={t('profile')} onPress={() => navigation.navigate('Profile')} style={styles.avatar}>
        <Avatar member={profile} size={36} />
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({ avatar: { padding: space.xs, marginRight: space.xs } });

export default HeaderButtons;
