import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession.ts';
import { useSignOut } from '../../hooks/useSignOut.ts';
import DetailRow from '../common/DetailRow.tsx';
import Section from '../common/Section.tsx';

const AccountSection = (): ReactElement => {
  const { t } = useTranslation(['profile', 'explore']);
  const navigation = useNavigation();
  const email = useSession((session) => session.user?.email);
  const signOut = useSignOut();
  return (
    <Section title={t('settings.account')}>
      <View>
        {!!email && <DetailRow label={t('settings.email')} value={email} />}
        <DetailRow label={t('explore:block.list')} onPress={() => navigation.navigate('Blocked')} />
        <DetailRow label={t('settings.signOut')} onPress={signOut} />
      </View>
    </Section>
  );
};

export default AccountSection;
