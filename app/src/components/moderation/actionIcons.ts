import type { ModeratorAction } from '@pleat/core/api/reports';
import type { IconName } from '../common/Icon.tsx';

export const actionIcons: Record<ModeratorAction, IconName> = {
  hide: 'eye-off-outline',
  restore: 'eye-outline',
  warn: 'alert-outline',
  suspend: 'account-lock-outline',
  lift: 'account-lock-open-outline',
  dismiss: 'flag-off-outline',
};
