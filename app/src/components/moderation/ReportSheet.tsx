import { zodResolver } from '@hookform/resolvers/zod';
import {
  complaintSchema,
  noteLength,
  receiptSchema,
  reportReasons,
  type ReportRequest,
  type ReportTarget,
} from '@pleat/core/api/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import FieldError from '../common/FieldError.tsx';
import TextField from '../common/TextField.tsx';
import NoteSheet from './NoteSheet.tsx';

type Props = ReportTarget & { onClose: () => void };

const ReportSheet = ({ targetType, targetId, onClose }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(complaintSchema),
    defaultValues: { reason: '', details: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const { field: details } = useController({ control, name: 'details' });

  const send = useMutation({
    mutationFn: (request: ReportRequest) => api.post('/reports', request, receiptSchema),
    onSuccess: () => {
      onClose();
      toast(t('report.sent'));
    },
  });
  const submit = handleSubmit((complaint) => send.mutate({ targetType, targetId, ...complaint }));

  return (
    <NoteSheet
      title={t(`report.title.${targetType}`)}
      intro={t(`report.shared.${targetType}`)}
      typed={details.value}
      failure={send.error}
      button={<Button label={t('report.send')} busy={send.isPending} onPress={submit} />}
      onClose={onClose}
    >
      <ChipGroup<string>
        label={t('report.reason')}
        options={reportReasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FieldError message={fieldState.error && t('report.reasonMissing')} />
      <TextField
        multiline
        label={t('report.details')}
        value={details.value}
        onChangeText={details.onChange}
        maxLength={noteLength}
      />
    </NoteSheet>
  );
};

export default ReportSheet;
