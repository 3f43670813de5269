import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectConversation } from '../../hooks/useConversations.ts';
import { useMessenger } from '../../hooks/useMessenger.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import type { Attachment } from '../../services/messages/messenger.ts';
import Button from '../common/Button.tsx';
import Notice from '../common/Notice.tsx';
import Sheet from '../common/Sheet.tsx';
import MemberSearchSheet from '../explore/MemberSearchSheet.tsx';
import ConversationList from './ConversationList.tsx';

type Props = Required<Pick<Attachment, 'look'>>;

/** The look waits in the composer, since a message sent to the wrong person can't be taken back. */
const SendLookButton = ({ look }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const conversationWith = useDirectConversation();
  const { attachments } = useMessenger();
  const isPrivate = useRecord('outfit', look.id)?.visibility === 'private';
  const [sheet, setSheet] = useState<'conversations' | 'members'>();
  const close = (): void => setSheet(undefined);
  const findMember = (): void => setSheet('members');

  const attachTo = (id: string | undefined): void => {
    close();
    if (!id) return;
    attachments.setState({ [id]: { look } });
    navigation.navigate('Conversation', { id }, { pop: true });
  };

  return (
    <>
      <Button kind="secondary" icon="send-outline" label={t('sendLook')} onPress={() => setSheet('conversations')} />
      {sheet === 'conversations' && (
        <Sheet
          tall
          title={t('sendLook')}
          onClose={close}
          footer={<Button kind="secondary" icon="magnify" label={t('searchMembers')} onPress={findMember} />}
        >
          {isPrivate && <Notice icon="lock-outline" message={t('coverOnly')} />}
          <ConversationList onOpen={attachTo} onFindMember={findMember} />
        </Sheet>
      )}
      {sheet === 'members' && (
        <MemberSearchSheet
          title={t('sendLook')}
          onPick={({ id }) => void conversationWith(id).then(attachTo)}
          onClose={close}
        />
      )}
    </>
  );
};

export default SendLookButton;
