import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { serveOnLoopback } from '../../dev/server/loopback.ts';

type Failure = [status: number, message: string];
type Seen = { form: FormData; images: Buffer[]; authorization?: string };

export const servedModel = 'black-forest-labs/FLUX.2-klein-4B';

const unreadable = async (image: Buffer) =>
  !(await sharp(image)
    .metadata()
    .catch(() => false));

/** What each server's source checks in `POST /v1/images/edits`, and the key that it puts a failure under. */
const dialects = {
  'vLLM-Omni': {
    key: 'detail',
    check: async ({ form, images }: Seen): Promise<Failure | undefined> => {
      if (!form.has('prompt')) return [422, 'No prompt'];
      if (form.has('model') && form.get('model') !== servedModel) return [400, 'Another model is running'];
      if ((form.get('response_format') ?? 'b64_json') !== 'b64_json') return [400, 'Unsupported response format'];
      if (images.length === 0) return [422, 'No image'];
      if (images.length > 4) return [400, 'Too many images'];
    },
  },
  SGLang: {
    key: 'detail',
    check: async ({ form, images }: Seen): Promise<Failure | undefined> => {
      if (!form.has('prompt') || images.length === 0) return [422, 'No prompt or no image'];
      if (form.has('seed') && !/^-?\d+$/.test(String(form.get('seed')))) return [422, 'The seed is no integer'];
      if (form.has('mask')) return [400, 'Masks are unsupported'];
      for (const image of images) if (await unreadable(image)) return [400, 'Unreadable image'];
    },
  },
  'stable-diffusion.cpp': {
    key: 'error',
    check: async ({ form, images }: Seen): Promise<Failure | undefined> => {
      if (!form.get('prompt') || images.length === 0) return [400, 'No prompt or no image'];
      // The real one takes whatever this tag holds as settings for the run.
      if (String(form.get('prompt')).includes('<sd_cpp_extra_args>')) return [400, 'Settings in the prompt'];
    },
  },
};
export const imageServerNames = Object.keys(dialects);

/**
 * A loopback stand-in for the three self-hosted image servers. Like them it answers in the size of the first image;
 * its picture is plain green. `script` holds what the next requests do first: a function may wait, or give a reply.
 */
export const startImageModelServer = async () => {
  const state = { dialect: 'vLLM-Omni', requests: [] as Seen[], script: [] as (() => unknown)[] };

  const answer = async (request): Promise<[number, unknown]> => {
    const body = new Response(await buffer(request), { headers: request.headers });
    if (`${request.method} ${request.url}` !== 'POST /v1/images/edits') return [404, 'Not Found'];
    const form = await body.formData();
    const images = await Promise.all(form.getAll('image[]').map((file) => buffer(file.stream())));
    const seen = { form, images, authorization: request.headers.authorization };
    state.requests.push(seen);

    const early = (await state.script.shift()?.()) ?? (await dialects[state.dialect].check(seen));
    if (early) return early;
    const { width, height } = await sharp(images[0]).metadata();
    const picture = sharp({ create: { width, height, channels: 3, background: '#008000' } });
    const png = await picture
      .withExif({ IFD0: { ImageDescription: 'Seed: 42' } })
      .png()
      .toBuffer();
    return [200, { created: 0, data: [{ b64_json: png.toString('base64') }], output_format: 'png' }];
  };

  const server = await serveOnLoopback(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, { 'content-type': 'application/json', location: request.url });
    response.end(JSON.stringify(typeof body === 'string' ? { [dialects[state.dialect].key]: body } : body));
  });
  return Object.assign(state, server);
};
