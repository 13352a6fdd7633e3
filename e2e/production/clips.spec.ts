import { expect } from '@playwright/test';
import { test } from './fixtures';

test('the production build streams its bundled clips', async ({ deployment, records }) => {
  const server = await deployment.startServer();
  const { path } = await server.call(await records.addUser(), 'getVideoPath', { videoId: 'squat' });

  const response = await fetch(server.url + path, { headers: { range: 'bytes=4-7' } });

  expect(await response.text()).toBe('ftyp');
});
