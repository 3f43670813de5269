import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTripParty } from '../../hooks/useCompanions.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import Avatar from '../common/Avatar.tsx';
import IconButton from '../common/IconButton.tsx';
import PartySheet from './PartySheet.tsx';

type Props = { tripId: string };

const PartyButton = ({ tripId }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const me = useProfile();
  const party = useTripParty(tripId).data;
  const [open, setOpen] = useState(false);
  const travelling = party ? [party.owner, ...party.companions.filter(({ status }) => status === 'joined')] : [];

  return (
    <>
      <View style={styles.party}>
        {travelling
          .filter(({ id }) => id !== me.id)
          .slice(0, 3)
          .map((member) => (
            <View key={member.id} style={styles.face}>
              <Avatar member={member} size={32} />
            </View>
          ))}
        <IconButton
          icon="account-multiple-outline"
          fill="tile"
          label={t('party.title')}
          onPress={() => setOpen(true)}
        />
      </View>
      {open && <PartySheet tripId={tripId} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  party: { flexDirection: 'row', alignItems: 'center' },
  face: { marginRight: -space.sm, borderRadius: radius.round, borderWidth: 2, borderColor: colors.page },
});

export default PartyButton;
