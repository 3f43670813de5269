import type { PublicMember } from '@pleat/core/api/members';
import { limits } from '@pleat/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyActions, useTripParty } from '../../hooks/useCompanions.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { confirm } from '../../stores/overlays.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import IconButton from '../common/IconButton.tsx';
import Notice from '../common/Notice.tsx';
import QueryState from '../common/QueryState.tsx';
import Sheet from '../common/Sheet.tsx';
import MemberRow from '../explore/MemberRow.tsx';
import MemberSearchSheet from '../explore/MemberSearchSheet.tsx';

type Props = { tripId: string; onClose: () => void };

const PartySheet = ({ tripId, onClose }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const me = useProfile();
  const party = useTripParty(tripId);
  const { invite, part } = usePartyActions(tripId);
  const [inviting, setInviting] = useState(false);

  const remove = async ({ id, displayName: name }: PublicMember): Promise<void> => {
    const question = { title: t('party.removeTitle', { name }), message: t('party.removeMessage') };
    if (await confirm({ ...question, confirmLabel: t('party.removeConfirm'), danger: true })) await part(id);
  };

  const leave = async (): Promise<void> => {
    const question = { title: t('party.leaveTitle'), message: t('party.leaveMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('party.leave'), danger: true })) || !(await part(me.id))) return;
    onClose();
    navigation.goBack();
  };

  return (
    <Sheet title={t('party.title')} onClose={onClose}>
      <QueryState query={party}>
        {({ owner, companions }) => (
          <>
            <MemberRow member={owner} detail={t('party.owner')} />
            {companions.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                detail={t(`party.${member.status}`)}
                trailing={
                  owner.id === me.id && (
                    <IconButton
                      icon="account-remove-outline"
                      label={t('party.remove', { name: member.displayName })}
                      onPress={() => remove(member)}
                    />
                  )
                }
              />
            ))}
            {owner.id === me.id ? (
              <>
                <AppText variant="detail" tone="secondary">
                  {t('party.privacy')}
                </AppText>
                {companions.length < limits.tripCompanions ? (
                  <Button icon="account-plus-outline" label={t('party.invite')} onPress={() => setInviting(true)} />
                ) : (
                  <Notice inline message={t('party.full', { limit: limits.tripCompanions })} />
                )}
              </>
            ) : (
              <Button kind="secondary" label={t('party.leave')} onPress={leave} />
            )}
          </>
        )}
      </QueryState>
      {inviting && (
        <MemberSearchSheet
          title={t('party.invite')}
          onPick={({ id }) => invite(id)}
          onClose={() => setInviting(false)}
        />
      )}
    </Sheet>
  );
};

export default PartySheet;
