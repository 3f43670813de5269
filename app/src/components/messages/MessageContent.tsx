import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/useRecords.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import Bubble from '../chat/Bubble.tsx';
import AppText from '../common/AppText.tsx';
import Picture from '../common/Picture.tsx';
import Sheet from '../common/Sheet.tsx';
import Touchable from '../common/Touchable.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = {
  own: boolean;
  text: string;
  photo?: string | null;
  look?: { id: string; name: string; coverUrl?: string; public?: boolean };
  onLongPress?: () => void;
};

/** What one message holds: a photo, a look's card and a bubble of text. */
const MessageContent = ({ own, text, photo, look, onLongPress }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const ownOutfit = useRecord('outfit', look?.id ?? null);
  const [enlarged, enlarge] = useState<{ title: string; url: string }>();

  const openLook = (): void => {
    if (ownOutfit) navigation.navigate('Outfit', { id: ownOutfit.id });
    else if (look?.public) navigation.navigate('Look', { id: look.id });
    else if (look?.coverUrl) enlarge({ title: look.name, url: look.coverUrl });
  };

  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress} style={[styles.content, own && styles.own]}>
      {!!photo && (
        <Touchable
          aria-label={t('photo')}
          onPress={() => enlarge({ title: t('photo'), url: photo })}
          onLongPress={onLongPress}
          style={[styles.card, styles.picture]}
        >
          <Picture url={photo} size="full" fit="cover" />
        </Touchable>
      )}
      {look && (
        <Touchable
          aria-label={t('lookNamed', { name: look.name })}
          onPress={openLook}
          onLongPress={onLongPress}
          style={styles.card}
        >
          <View style={styles.picture}>
            {look.coverUrl ? (
              <Picture url={look.coverUrl} size="full" />
            ) : (
              ownOutfit && <OutfitCover look={ownOutfit} />
            )}
          </View>
          <AppText variant="chip" numberOfLines={2} style={styles.name}>
            {look.name}
          </AppText>
        </Touchable>
      )}
      {!!text && <Bubble own={own}>{text}</Bubble>}
      {enlarged && (
        <Sheet tall title={enlarged.title} onClose={() => enlarge(undefined)}>
          <Picture url={enlarged.url} size="full" label={enlarged.title} />
        </Sheet>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  content: { alignSelf: 'stretch', alignItems: 'flex-start', gap: space.xs },
  own: { alignItems: 'flex-end' },
  card: { width: 192, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.tile },
  picture: { aspectRatio: 3 / 4 },
  name: { paddingHorizontal: space.lg, marginBottom: space.md },
});

export default MessageContent;
