import { afterAll, expect, test } from 'vitest';
import { cannedJeans, cannedShirt, cannedVision } from '../../../test/support/cannedVision.ts';
import { startTestServer } from '../../../test/support/testServer.ts';

const vision = cannedVision(() => [cannedShirt, cannedJeans]);
const server = await startTestServer({ services: { vision } });
afterAll(server.stop);

test('a member’s own photo is checked through the lens, and one without clothes is free', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const imageUrl = await ana.uploadPhoto();
  expect((await ana.ai('check', { imageUrl })).output).toMatchObject({
    items: ['Navy striped shirt', 'Blue jeans'],
    notes: ['The photo doesn’t show shoes.'],
  });
  expect((await ben.post('/ai/check', { imageUrl })).status).toBe(422);

  vision.answer = () => [];
  expect((await ana.ai('check', { imageUrl })).error.message).toContain('No clothes were found');
  vision.current = { state: 'unavailable', progress: 0 };
  expect((await ana.post('/ai/check', { imageUrl })).body.code).toBe('lens_unavailable');
  expect((await ana.get('/ai/usage')).body.used).toBe(1);
});
