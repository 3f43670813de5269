import { type Body, bodyVersion } from '@pleat/server/tryon/preview/body';

/** Someone standing in the middle of a photo, whatever it shows. */
export const cannedBody = (): Promise<Body> => Promise.resolve({ version: bodyVersion, frame: [0.3, 0.05, 0.4, 0.9] });
