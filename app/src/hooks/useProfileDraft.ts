import { profileFields, type ProfileFields } from '@pleat/core/records/profile';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useEdits } from './useEdits.ts';
import { useLeaveGuard } from './useLeaveGuard.ts';
import { useProfile } from './useRecords.ts';

type ProfileDraft = {
  draft: ProfileFields;
  change: (changes: Partial<ProfileFields>) => void;
  edited: boolean;
  hasName: boolean;
  /** Saves what was changed, and goes Home. */
  save: () => Promise<void>;
};

export const useProfileDraft = (): ProfileDraft => {
  const navigation = useNavigation();
  const profile = useProfile();
  const edits = useEdits();
  const [changed, setChanged] = useState<Partial<ProfileFields>>({});
  const draft = { ...profile, ...changed };
  const edited = !isEqual(draft, profile);
  const allowLeaving = useLeaveGuard(edited);

  return {
    draft,
    edited,
    hasName: profileFields.shape.displayName.safeParse(draft.displayName).success,
    change: (changes) => setChanged((before) => ({ ...before, ...changes })),
    save: async () => {
      await edits.update('profile', profile.id, changed);
      allowLeaving();
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  };
};
