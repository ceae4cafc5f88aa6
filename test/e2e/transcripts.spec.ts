import { expect } from '@playwright/test';
import { insertHistory } from '../../dev/populate';
import { downloadCsv } from '../support/browserSteps';
import { test } from '../support/browserTest';
import { button, field } from '../support/steps';

test('the owner exports one day in their own time zone', async ({ site, open, hana, room }) => {
  await insertHistory(site.db, room.id, [
    { senderId: hana.id, text: 'Inside', createdAt: new Date('2026-04-01T23:30:00-10:00') },
    { senderId: hana.id, text: 'Outside', createdAt: new Date('2026-04-02T00:30:00-10:00') },
  ]);
  const page = await open(hana, `rooms/${room.id}/info`, { timezoneId: 'Pacific/Honolulu' });

  await button(page, 'Export transcript').click();
  await field(page, 'First day').fill('2026/4/1');
  await field(page, 'Last day').fill('2026/4/1');
  const csv = await downloadCsv(page);
  expect(csv.split('\r\n').slice(1, -1)).toEqual([
    '1,2026-04-01 23:30:00,Hana Tanaka,Tax Division,Midori City,Inside,,,,',
  ]);
});
