import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { ZipArchive } from 'archiver';
import yauzl from 'yauzl';
import { type AccountImport, isUnderWay, partBytes } from '@pleat/core/api/account';
import { apiClient } from './apiClient.ts';

export const unzipped = async (zip: Buffer): Promise<Record<string, Buffer>> => {
  const files: Record<string, Buffer> = {};
  const opened = await yauzl.fromBufferPromise(zip);
  for await (const entry of opened.eachEntry()) {
    files[entry.fileName] = await buffer(await opened.openReadStreamPromise(entry));
  }
  return files;
};

/** Leaves out the files that are undefined. */
export const zipped = (files: Record<string, Buffer | string | undefined>, store = false): Promise<Buffer> => {
  const zip = new ZipArchive({ store });
  for (const [name, content] of Object.entries(files)) if (content !== undefined) zip.append(content, { name });
  void zip.finalize();
  return buffer(zip);
};

/** Imports as the member with this token. A refused call ends as a failed import does. */
export const importer = (url: string, token: string) => {
  const member = apiClient(url, token);
  const send = async (zip: Buffer, parts = Infinity): Promise<Partial<AccountImport>> => {
    let { status, body } = await member.post('/me/import', { bytes: zip.length });
    while (status === 200 && body.stage === 'uploading' && body.done < parts) {
      const reply = await fetch(`${url}/me/import/${body.id}/parts/${body.done}`, {
        method: 'PUT',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
        body: new Uint8Array(zip.subarray(body.done * partBytes, (body.done + 1) * partBytes)),
      });
      [status, body] = [reply.status, await reply.json()];
    }
    return status === 200 ? body : { stage: 'failed', error: body };
  };
  const outcome = async (): Promise<AccountImport> => {
    for (; ; await sleep(20)) {
      const { latest } = (await member.get('/me/import')).body;
      if (!isUnderWay(latest?.stage)) return latest;
    }
  };
  const run = async (zip: Buffer) => {
    const sent = await send(zip);
    return sent.stage === 'failed' ? sent : outcome();
  };
  return { send, outcome, run };
};
