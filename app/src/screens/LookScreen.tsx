import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import Section from '../components/common/Section.tsx';
import CommunityPage from '../components/explore/CommunityPage.tsx';
import FrozenCover from '../components/explore/FrozenCover.tsx';
import LookActions from '../components/explore/LookActions.tsx';
import LookAuthor from '../components/explore/LookAuthor.tsx';
import LookBadges from '../components/explore/LookBadges.tsx';
import LookMenu from '../components/explore/LookMenu.tsx';
import LookPieces from '../components/explore/LookPieces.tsx';
import SaveLookButton from '../components/explore/SaveLookButton.tsx';
import CoverHero from '../components/outfit/CoverHero.tsx';
import { useLook } from '../hooks/useLook.ts';
import { useProfile } from '../hooks/useRecords.ts';
import { space } from '../styles/metrics.ts';

type Props = StaticScreenProps<{ id: string }>;

const LookScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const query = useLook(route.params.id);
  const { id: ownId } = useProfile();

  return (
    <CommunityPage
      query={query}
      gone={t('look.gone')}
      menu={(look) => look.author.id !== ownId && <LookMenu look={look} />}
    >
      {(look) => (
        <ScrollPage>
          <CoverHero
            label={t('look.by', { name: look.name, author: look.author.displayName })}
            corner={<SaveLookButton look={look} />}
          >
            <FrozenCover url={look.coverUrl} />
          </CoverHero>
          <View style={styles.heading}>
            <AppText variant="title" role="heading">
              {look.name}
            </AppText>
            <LookBadges look={look} />
          </View>
          <LookAuthor look={look} />
          <LookActions look={look} />
          <Section title={t('look.pieces')}>
            <LookPieces pieces={look.pieces} />
          </Section>
        </ScrollPage>
      )}
    </CommunityPage>
  );
};

const styles = StyleSheet.create({ heading: { gap: space.sm } });

export default LookScreen;
