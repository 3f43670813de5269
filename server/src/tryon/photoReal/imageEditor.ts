import { randomInt } from 'node:crypto';
import { retry } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';
import { apiBaseOf, type ModelServer } from '../../models/modelServer.ts';

/** The images are JPEG files. The first is the one to change, and the others are for the model to look at. */
export type Edit = { prompt: string; images: Buffer[] };

export type ImageEditor = (edit: Edit, signal: AbortSignal) => Promise<Buffer>;

const route = '/images/edits';
const replySchema = z.object({ data: z.tuple([z.object({ b64_json: z.string().min(1) })], z.unknown()) });

const formOf = ({ prompt, images }: Edit, model: string | undefined): FormData => {
  const form = new FormData();
  // No `size`: stable-diffusion.cpp would crop every image to it. Without one, the result follows the first image.
  form.set('prompt', prompt);
  form.set('response_format', 'b64_json');
  form.set('output_format', 'png');
  form.set('seed', String(randomInt(2 ** 31)));
  if (model) form.set('model', model);
  for (const [index, image] of images.entries()) {
    form.append('image[]', new Blob([new Uint8Array(image)], { type: 'image/jpeg' }), `${index}.jpg`);
  }
  return form;
};

/** Each server words its refusals in its own way, and the operator needs those words. */
const failureOf = async (response: Response): Promise<Error> =>
  new Error(`The model server answered ${response.status}: ${(await response.text()).slice(0, 300)}`);

/** A self-hosted `POST /v1/images/edits`, as vLLM-Omni, SGLang and stable-diffusion.cpp offer it. */
export const connectImageEditor =
  ({ url, name, key }: ModelServer): ImageEditor =>
  async (edit, signal) => {
    const send = async (): Promise<Response> => {
      const response = await fetch(apiBaseOf(url, route) + route, {
        method: 'POST',
        headers: key ? { authorization: `Bearer ${key}` } : {},
        body: formOf(edit, name),
        // A member's photo goes to the address in the settings, and nowhere else.
        redirect: 'manual',
        signal,
      });
      if (response.status === 503) throw await failureOf(response);
      return response;
    };

    // Only a server that is busy or out of reach is asked again.
    const response = await retry(send, { retries: 2, delay: 500, signal });
    if (!response.ok) throw await failureOf(response);
    const [{ b64_json: image }] = replySchema.parse(await response.json()).data;
    return sharp(Buffer.from(image, 'base64')).png({ compressionLevel: 0 }).toBuffer();
  };
