import type { MediaPurpose } from '@pleat/core/api/media';
import type { FieldsOf, SyncedType } from '@pleat/core/sync/registry';
import { useMemo } from 'react';
import type { Edit } from '../services/sync/drafts.ts';
import { useAccount } from './useAccount.ts';
import { useDevice } from './useDevice.ts';
import { useShownFailure } from './useShownFailure.ts';

/** Each resolves once the edit is saved on the phone and on screen. A failure is shown to the member, and rejects. */
export interface Edits {
  create: <T extends SyncedType>(type: T, fields: Partial<FieldsOf<T>>, id?: string) => Promise<string>;
  /** Only the fields that differ are written. Updating a deleted record brings it back. */
  update: <T extends SyncedType>(type: T, id: string, patch: Partial<FieldsOf<T>>) => Promise<void>;
  remove: (type: SyncedType, id: string) => Promise<void>;
  /** All of the edits or none, drawn in one render. */
  batch: (edits: Edit[]) => Promise<void>;
  /** Copies a picked photo to durable storage. The address that it gives is valid in any media field. */
  keepPhoto: (pickedUri: string, purpose?: MediaPurpose) => Promise<string>;
}

export const useEdits = (): Edits => {
  const account = useAccount();
  const { newId } = useDevice();
  const showingFailure = useShownFailure();

  return useMemo(() => {
    const batch = (edits: Edit[]): Promise<void> => showingFailure(account.edit(edits));
    return {
      create: (type, fields, id = newId()) =>
        showingFailure(account.edit([{ action: 'create', type, id, fields }]).then(() => id)),
      update: (type, id, fields) => batch([{ action: 'update', type, id, fields }]),
      remove: (type, id) => batch([{ action: 'remove', type, id }]),
      batch,
      keepPhoto: (pickedUri, purpose) => showingFailure(account.photos.keep(pickedUri, purpose)),
    };
  }, [account, newId, showingFailure]);
};
