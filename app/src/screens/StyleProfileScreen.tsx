import { limits } from '@pleat/core/limits';
import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.tsx';
import ChipGroup from '../components/common/ChipGroup.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import DetailRow from '../components/common/DetailRow.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import OptionCard from '../components/common/OptionCard.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TextField from '../components/common/TextField.tsx';
import ChoicesRow from '../components/common/ChoicesRow.tsx';
import TryOnPhotoSection from '../components/profile/TryOnPhotoSection.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import PlaceSheet from '../components/weather/PlaceSheet.tsx';
import { useProfileDraft } from '../hooks/useProfileDraft.ts';
import { useTerms } from '../hooks/useTerms.ts';
import { View } from 'react-native';

const StyleProfileScreen = (): ReactElement => {
  const { t } = useTranslation(['profile', 'stylist', 'common']);
  const navigation = useNavigation();
  const terms = useTerms();
  const { draft, change, edited, hasName, save } = useProfileDraft();
  const [choosingCity, setChoosingCity] = useState(false);

  return (
    <Screen>
      <DetailHeader title={t('style.title')} />
      <SyncNotice />
      <ScrollPage>
        <TextField
          label={t('style.name')}
          autoComplete="name"
          selectTextOnFocus
          value={draft.displayName}
          onChangeText={(displayName) => change({ displayName })}
          error={hasName ? undefined : t('settings.nameLength')}
        />
        <ChipGroup
          label={t('style.wear')}
          options={terms.wearPreferences}
          value={draft.wearPreference}
          onChange={(wearPreference) => change({ wearPreference })}
        />
        <ChipGroup
          multiple
          label={t('style.tags')}
          options={terms.styleTags}
          value={draft.styleTags}
          onChange={(styleTags) => change({ styleTags })}
        />
        <View>
          <ChoicesRow
            label={t('style.liked')}
            options={terms.colors}
            value={draft.likedColors}
            onChange={(likedColors) => change({ likedColors, avoidColors: difference(draft.avoidColors, likedColors) })}
          />
          <ChoicesRow
            label={t('style.avoided')}
            options={terms.colors}
            value={draft.avoidColors}
            onChange={(avoidColors) => change({ avoidColors, likedColors: difference(draft.likedColors, avoidColors) })}
          />
          <DetailRow
            label={t('common:weather.homeCity')}
            value={draft.homeCity ?? t('common:notSet')}
            onPress={() => setChoosingCity(true)}
          />
        </View>
        <ChipGroup
          multiple
          label={t('style.fits')}
          options={terms.fits}
          value={draft.fits}
          onChange={(fits) => change({ fits })}
        />
        {(['fitNotes', 'goals'] as const).map((field) => (
          <TextField
            key={field}
            multiline
            label={t(`style.${field}`)}
            placeholder={t(`style.${field}Example`)}
            hint={t('style.counter', { length: draft[field].length, limit: limits.goalsLength })}
            maxLength={limits.goalsLength}
            value={draft[field]}
            onChangeText={(text) => change({ [field]: text })}
          />
        ))}
        <OptionCard
          leading="creation"
          title={t('stylist:learned.title')}
          description={t('stylist:learned.link')}
          onPress={() => navigation.navigate('Learned')}
        />
        <TryOnPhotoSection />
      </ScrollPage>
      {edited && (
        <FloatingBar>
          <Button label={t('common:save')} disabled={!hasName} onPress={save} />
        </FloatingBar>
      )}
      {choosingCity && (
        <PlaceSheet
          title={t('common:weather.homeCity')}
          onChange={({ label, lat, lon }) => change({ homeCity: label, lat, lon })}
          onClear={draft.homeCity ? () => change({ homeCity: null, lat: null, lon: null }) : undefined}
          onClose={() => setChoosingCity(false)}
        />
      )}
    </Screen>
  );
};

export default StyleProfileScreen;
