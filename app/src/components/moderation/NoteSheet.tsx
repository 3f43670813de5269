import type { ReactElement, ReactNode } from 'react';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.ts';
import { useErrorMessage } from '../../hooks/useErrorMessage.ts';
import AppText from '../common/AppText.tsx';
import FieldError from '../common/FieldError.tsx';
import Sheet from '../common/Sheet.tsx';

type Props = {
  title: string;
  intro: string;
  /** What has been typed, which closing the sheet would lose. */
  typed?: string;
  failure: Error | null;
  button: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** The frame of a report and of a decision. A failure to send leaves it open. */
const NoteSheet = ({ title, intro, typed, failure, button, onClose, children }: Props): ReactElement => {
  const messageOf = useErrorMessage();
  const confirmDiscard = useConfirmDiscard();

  const close = async (): Promise<void> => {
    if (!typed?.trim() || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={
        <>
          <FieldError message={failure && messageOf(failure)} />
          {button}
        </>
      }
    >
      <AppText variant="detail" tone="secondary">
        {intro}
      </AppText>
      {children}
    </Sheet>
  );
};

export default NoteSheet;
