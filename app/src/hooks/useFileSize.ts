import { useTranslation } from 'react-i18next';

/** In powers of ten, as a phone's own file manager counts. */
export const useFileSize = (): ((bytes: number) => string) => {
  const { t } = useTranslation('account');
  return (bytes) => {
    if (bytes < 1e6) return t('size.kB', { amount: Math.ceil(bytes / 1e3) });
    const [unit, amount] = bytes < 1e9 ? (['MB', bytes / 1e6] as const) : (['GB', bytes / 1e9] as const);
    return t(`size.${unit}`, {
      amount: amount.toLocaleString(undefined, { maximumFractionDigits: amount < 10 ? 1 : 0 }),
    });
  };
};
