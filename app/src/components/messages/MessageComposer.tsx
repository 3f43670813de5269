import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageDraft } from '../../hooks/useMessageDraft.ts';
import Composer from '../chat/Composer.tsx';
import IconButton from '../common/IconButton.tsx';
import Notice from '../common/Notice.tsx';
import OptionCard from '../common/OptionCard.tsx';
import PhotoSourceSheet from '../common/PhotoSourceSheet.tsx';
import OutfitPickerSheet from '../outfit/OutfitPickerSheet.tsx';
import AttachmentPreview from './AttachmentPreview.tsx';

type Props = { conversationId: string; closed: boolean };

const MessageComposer = ({ conversationId, closed }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const { text, type, attachment, attach, send } = useMessageDraft(conversationId);
  const [sheet, setSheet] = useState<'sources' | 'outfits'>();
  const close = (): void => setSheet(undefined);

  const notice = closed && <Notice icon="lock-outline" message={t('closed')} />;
  if (notice && text === '' && !attachment) return notice;
  return (
    <>
      {notice}
      <Composer
        held={closed}
        value={text}
        onChange={type}
        onSend={(written) => void send(written)}
        placeholder={t('placeholder')}
        leading={<IconButton icon="plus" fill="tile" label={t('attach.title')} onPress={() => setSheet('sources')} />}
        attachment={attachment && <AttachmentPreview {...attachment} onRemove={() => attach(undefined)} />}
      />
      {sheet === 'sources' && (
        <PhotoSourceSheet title={t('attach.title')} onPhoto={(photo) => attach({ photo })} onClose={close}>
          <OptionCard
            leading="hanger"
            title={t('attach.outfit')}
            description={t('coverOnly')}
            onPress={() => setSheet('outfits')}
          />
        </PhotoSourceSheet>
      )}
      {sheet === 'outfits' && (
        <OutfitPickerSheet
          title={t('attach.outfit')}
          onChange={({ id, name }) => attach({ look: { id, name } })}
          onClose={close}
        />
      )}
    </>
  );
};

export default MessageComposer;
