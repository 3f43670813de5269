import type { ProfileFields } from '@pleat/core/records/profile';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LegalLinks from '../components/auth/LegalLinks.tsx';
import Avatar from '../components/common/Avatar.tsx';
import ChoiceRow from '../components/common/ChoiceRow.tsx';
import CurrencyRow from '../components/common/CurrencyRow.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import DetailRow from '../components/common/DetailRow.tsx';
import OptionCard from '../components/common/OptionCard.tsx';
import PhotoSourceSheet from '../components/common/PhotoSourceSheet.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import Section from '../components/common/Section.tsx';
import AccountSection from '../components/profile/AccountSection.tsx';
import NameRow from '../components/profile/NameRow.tsx';
import ReminderRow from '../components/push/ReminderRow.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useEdits } from '../hooks/useEdits.ts';
import { useProfile } from '../hooks/useRecords.ts';

const units = ['C', 'F'] as const;
const weekdays = [1, 2, 3, 4, 5, 6, 0];

const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation('profile');
  const profile = useProfile();
  const edits = useEdits();
  const [choosingAvatar, setChoosingAvatar] = useState(false);
  const update = (changes: Partial<ProfileFields>): Promise<void> => edits.update('profile', profile.id, changes);

  return (
    <Screen>
      <DetailHeader title={t('settings.title')} />
      <SyncNotice />
      <ScrollPage>
        <OptionCard
          leading={<Avatar member={profile} size={64} />}
          title={t('settings.avatar')}
          description={t('settings.avatarHint')}
          onPress={() => setChoosingAvatar(true)}
        />
        <View>
          {!!profile.avatarUrl && (
            <DetailRow label={t('settings.removeAvatar')} onPress={() => update({ avatarUrl: null })} />
          )}
          <NameRow value={profile.displayName} onChange={(displayName) => update({ displayName })} />
        </View>
        <Section title={t('settings.preferences')}>
          <View>
            <CurrencyRow value={profile.currency} onChange={(currency) => update({ currency })} />
            <ChoiceRow
              label={t('settings.temperature')}
              options={units.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
              value={profile.temperatureUnit}
              onChange={(temperatureUnit) => update({ temperatureUnit })}
            />
            <ChoiceRow
              label={t('settings.weekStart')}
              options={weekdays.map((value) => ({ value, label: dayjs().day(value).format('dddd') }))}
              value={profile.weekStart}
              onChange={(weekStart) => update({ weekStart })}
            />
            <ReminderRow value={profile.eveningReminder} onChange={(eveningReminder) => update({ eveningReminder })} />
          </View>
        </Section>
        <AccountSection />
        <LegalLinks />
      </ScrollPage>
      {choosingAvatar && (
        <PhotoSourceSheet
          title={t('settings.avatar')}
          onPhoto={async (uri) => update({ avatarUrl: await edits.keepPhoto(uri) })}
          onClose={() => setChoosingAvatar(false)}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
