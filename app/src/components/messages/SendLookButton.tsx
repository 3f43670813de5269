import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectConversation } from '../../hooks/useConversations.ts';
import { type Attachment, useSendMessage } from '../../hooks/useMessageDraft.ts';
import Button from '../common/Button.tsx';
import Notice from '../common/Notice.tsx';
import Sheet from '../common/Sheet.tsx';
import MemberSearchSheet from '../explore/MemberSearchSheet.tsx';
import ConversationList from './ConversationList.tsx';

type Props = Required<Pick<Attachment, 'look'>>;

const SendLookButton = ({ look }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const conversationWith = useDirectConversation();
  const sendMessage = useSendMessage();
  const [sheet, setSheet] = useState<'conversations' | 'members'>();
  const close = (): void => setSheet(undefined);
  const findMember = (): void => setSheet('members');

  const sendTo = async (id: string | undefined): Promise<void> => {
    close();
    if (id && (await sendMessage(id, '', { look }))) navigation.navigate('Conversation', { id }, { pop: true });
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
          {!look.coverUrl && <Notice icon="lock-outline" message={t('coverOnly')} />}
          <ConversationList onOpen={(id) => void sendTo(id)} onFindMember={findMember} />
        </Sheet>
      )}
      {sheet === 'members' && (
        <MemberSearchSheet
          title={t('sendLook')}
          onPick={({ id }) => void conversationWith(id).then(sendTo)}
          onClose={close}
        />
      )}
    </>
  );
};

export default SendLookButton;
