import type { PublicLook } from '@pleat/core/api/explore';
import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import SendLookButton from '../messages/SendLookButton.tsx';
import ShareImageButton from '../outfit/ShareImageButton.tsx';
import TryOnButton from '../tryOn/TryOnButton.tsx';

type Props = { look: PublicLook };

/** The main thing to do with a look, then the others, two to a row. */
const LookActions = ({ look }: Props): ReactElement => {
  const { t } = useTranslation(['explore', 'tryOn']);
  const navigation = useNavigation();
  const { id, name, author, coverUrl } = look;
  const own = useProfile().id === author.id;

  const actions = [
    <SendLookButton key="send" look={{ id, name, coverUrl }} />,
    <ShareImageButton key="share" outfit={{ coverUrl, name: t('look.by', { name, author: author.displayName }) }} />,
  ];

  return (
    <View style={styles.actions}>
      {own ? (
        <Button icon="cards-outline" label={t('look.openOwn')} onPress={() => navigation.navigate('Outfit', { id })} />
      ) : (
        <Button icon="hanger" label={t('recreate.action')} onPress={() => navigation.navigate('Recreate', { id })} />
      )}
      <TryOnButton subject={{ outfitId: id }} label={t('tryOn:lookAction')} />
      {chunk(actions, 2).map((pair, row) => (
        <ButtonRow key={row}>{pair}</ButtonRow>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ actions: { gap: space.md } });

export default LookActions;
