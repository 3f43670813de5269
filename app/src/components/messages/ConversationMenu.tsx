import type { Conversation } from '@pleat/core/api/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../common/Avatar.tsx';
import OptionCard from '../common/OptionCard.tsx';
import BlockOption from '../explore/BlockOption.tsx';
import MoreMenu from '../explore/MoreMenu.tsx';
import ReportOption from '../moderation/ReportOption.tsx';

type Props = { conversation: Conversation };

/** Who is in the conversation, and what can be done about them. */
const ConversationMenu = ({ conversation: { kind, title, others, closed } }: Props): ReactElement => {
  const { t } = useTranslation(['messages', 'moderation']);
  const navigation = useNavigation();
  const partner = kind === 'direct' ? others[0] : undefined;
  return (
    <MoreMenu title={title}>
      {(close) => (
        <>
          {!closed &&
            others.map((other) => (
              <OptionCard
                key={other.id}
                leading={<Avatar member={other} />}
                title={other.displayName}
                description={t('viewProfile')}
                onPress={() => {
                  close();
                  navigation.navigate('Member', { id: other.id });
                }}
              />
            ))}
          {partner && (
            <ReportOption
              targetType="user"
              targetId={partner.id}
              hint={t('moderation:report.chatHint')}
              onDone={close}
            />
          )}
          {partner && <BlockOption member={partner} onDone={close} />}
        </>
      )}
    </MoreMenu>
  );
};

export default ConversationMenu;
