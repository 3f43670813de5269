import type { PublicMember } from '@pleat/core/api/members';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../stores/overlays.ts';
import { useCommunityCache } from './useCommunityCache.ts';
import { useServerSwitch } from './useServerSwitch.ts';

/** Each says whether it was done. Blocking asks first. */
export const useBlocks = (): Record<'block' | 'unblock', (member: PublicMember) => Promise<boolean>> => {
  const { t } = useTranslation('explore');
  const cache = useCommunityCache();
  const turn = useServerSwitch();

  const change = async ({ id, displayName: name }: PublicMember, blocked: boolean): Promise<boolean> => {
    if (!(await turn(`/blocks/${id}`, blocked))) return false;
    void cache.reload();
    toast(t(blocked ? 'block.done' : 'block.lifted', { name }));
    return true;
  };

  return {
    block: async (member) => {
      const title = t('block.title', { name: member.displayName });
      const sure = await confirm({
        title,
        message: t('block.message'),
        confirmLabel: t('block.confirm'),
        danger: true,
      });
      return sure && change(member, true);
    },
    unblock: (member) => change(member, false),
  };
};
