import { useTranslation } from 'react-i18next';

type Content = { text: string; look?: { name: string } | null; outfitId?: string | null; hidden?: boolean };

/** Words a message in one line, whatever it holds. */
export const useMessageSummary = (): ((message: Content) => string) => {
  const { t } = useTranslation('messages');
  return ({ text, look, outfitId, hidden }) => {
    if (hidden) return t('hidden');
    if (text) return text;
    if (look) return t('lookNamed', { name: look.name });
    return t(outfitId ? 'lookGone' : 'photo');
  };
};
