import { type AccountImport, accountImportSchema, partBytes, partLength } from '@pleat/core/api/account';
import type { ApiClient } from '../api/client.ts';
import type { PickedArchive } from '../device/Archives.ts';

/** Enough for a part at 140 kbit/s. */
const partTimeoutMs = 120_000;

export interface Sending {
  file: PickedArchive;
  /** Where an interrupted upload of this file had come to. */
  from: AccountImport | undefined;
  signal: AbortSignal;
  onProgress: (state: AccountImport) => void;
}

/** Resolves once the server has the whole zip, and goes on without the phone. */
export const sendArchive = async (api: ApiClient, { file, from, signal, onProgress }: Sending): Promise<void> => {
  let state = from ?? (await api.post('/me/import', { bytes: file.bytes }, accountImportSchema, { signal }));
  onProgress(state);
  while (state.stage === 'uploading') {
    const { id, done } = state;
    const part = await file.read(done * partBytes, partLength(file.bytes, done));
    state = await api.putBytes(`/me/import/${id}/parts/${done}`, part, accountImportSchema, {
      signal,
      timeoutMs: partTimeoutMs,
    });
    onProgress(state);
  }
};
