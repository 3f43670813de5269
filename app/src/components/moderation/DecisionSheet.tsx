import { zodResolver } from '@hookform/resolvers/zod';
import { decisionSchema, noteLength, type ModeratorAction, type Report } from '@pleat/core/api/reports';
import { toldActions } from '@pleat/core/moderation/actions';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDecide } from '../../hooks/useReports.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import TextField from '../common/TextField.tsx';
import NoteSheet from './NoteSheet.tsx';

type Props = { report: Report; action: ModeratorAction; onClose: () => void };

/** Confirms one action, and takes the note that is recorded with it. */
const DecisionSheet = ({ report, action, onClose }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const decide = useDecide(report.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(decisionSchema),
    defaultValues: { action, note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'note' });

  const onSuccess = (): void => {
    onClose();
    toast(t(`actions.${action}.done`));
  };

  return (
    <NoteSheet
      title={t(`actions.${action}.question`, { name: report.subject.displayName })}
      intro={t(`actions.${action}.hint`)}
      typed={field.value}
      failure={decide.error}
      button={
        <Button
          kind={action === 'suspend' ? 'danger' : 'primary'}
          label={t(`actions.${action}.confirm`)}
          busy={decide.isPending}
          onPress={handleSubmit((decision) => decide.mutate(decision, { onSuccess }))}
        />
      }
      onClose={onClose}
    >
      <TextField
        multiline
        label={t(toldActions.includes(action) ? 'note.told' : 'note.internal')}
        placeholder={action === 'warn' ? undefined : t('note.optional')}
        value={field.value}
        onChangeText={field.onChange}
        maxLength={noteLength}
        error={fieldState.error && t('note.missing')}
      />
    </NoteSheet>
  );
};

export default DecisionSheet;
