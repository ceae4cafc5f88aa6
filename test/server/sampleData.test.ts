import { expect } from 'vitest';
import { authApi, roomsApi } from '@kairan/contract';
import { seedOnce } from '../../dev/sample/seed';
import { SAMPLE_PASSWORD } from '../../dev/sample/towns';
import { createClient } from '../support/client';
import { test } from '../support/serverTest';

test('the README’s sample login sees the sample rooms', async ({ site }) => {
  await seedOnce(site.context);

  const body = { email: 'hana@midori.example', password: SAMPLE_PASSWORD };
  const { accessToken } = await site.guest.call(authApi.login, { body });
  const { items } = await createClient(site.url, accessToken).call(roomsApi.list);

  expect(items.map(({ name }) => name)).toContain('Typhoon 14 response');
});
