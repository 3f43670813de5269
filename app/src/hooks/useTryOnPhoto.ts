import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';
import { useEdits } from './useEdits.ts';
import { useProfile } from './useRecords.ts';
import { useTryOns } from './useTryOns.ts';

type TryOnPhoto = { url: string | null; keep: (uri: string) => Promise<void>; remove: () => Promise<void> };

/** The member's one photo for try-on. Its results go with it, so a change that would lose any asks first. */
export const useTryOnPhoto = (): TryOnPhoto => {
  const { t } = useTranslation(['tryOn', 'profile', 'common']);
  const { id, tryOnPhotoUrl: url } = useProfile();
  const edits = useEdits();
  const mayHaveResults = useTryOns().data?.length !== 0;

  const keep = async (uri: string): Promise<void> => {
    const question = { title: t('photo.replaceTitle'), message: t('photo.replaceMessage'), danger: true };
    if (url && mayHaveResults && !(await confirm({ ...question, confirmLabel: t('photo.replace') }))) return;
    await edits.update('profile', id, { tryOnPhotoUrl: await edits.keepPhoto(uri, 'tryon') });
  };

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('profile:photo.deleteTitle'),
      message: t('profile:photo.deleteMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (agreed) await edits.update('profile', id, { tryOnPhotoUrl: null });
  };

  return { url, keep, remove };
};
