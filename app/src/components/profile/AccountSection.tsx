import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession.ts';
import { useSignOut } from '../../hooks/useSignOut.ts';
import DeleteAccountSheet from '../account/DeleteAccountSheet.tsx';
import ExportSheet from '../account/ExportSheet.tsx';
import DetailRow from '../common/DetailRow.tsx';
import Section from '../common/Section.tsx';

const AccountSection = (): ReactElement => {
  const { t } = useTranslation(['profile', 'explore', 'account']);
  const navigation = useNavigation();
  const email = useSession((session) => session.user?.email);
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'export' | 'delete'>();
  return (
    <>
      <Section title={t('settings.account')}>
        <View>
          {!!email && <DetailRow label={t('settings.email')} value={email} />}
          <DetailRow label={t('explore:block.list')} onPress={() => navigation.navigate('Blocked')} />
          <DetailRow label={t('settings.signOut')} onPress={signOut} />
        </View>
      </Section>
      <Section title={t('account:section')}>
        <View>
          <DetailRow label={t('account:export.title')} onPress={() => setSheet('export')} />
          <DetailRow label={t('account:import.title')} onPress={() => navigation.navigate('Import')} />
          <DetailRow danger label={t('account:delete.title')} onPress={() => setSheet('delete')} />
        </View>
      </Section>
      {sheet === 'export' && <ExportSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(undefined)} />}
    </>
  );
};

export default AccountSection;
