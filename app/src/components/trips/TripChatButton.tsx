import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTripParty } from '../../hooks/useCompanions.ts';
import IconButton from '../common/IconButton.tsx';

type Props = { tripId: string };

/** It appears once there is someone to talk to. */
const TripChatButton = ({ tripId }: Props): ReactElement | null => {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const party = useTripParty(tripId).data;
  const id = party?.conversationId;
  if (!id || party.companions.length === 0) return null;
  return (
    <IconButton
      icon="chat-outline"
      label={t('party.chat')}
      onPress={() => navigation.navigate('Conversation', { id })}
    />
  );
};

export default TripChatButton;
