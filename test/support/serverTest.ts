/** Vitest's `test`, with a server for the file and a municipality and staff for each test. */

import { test as base, expect } from 'vitest';
import type { RefusalCode, Room } from '@kairan/contract';
import { CAST } from './cast';
import { createSiteFixture, type Site, type Staff, type Town } from './site';

export const test = base.extend<{
  site: Site;
  town: Town;
  hana: Staff;
  ken: Staff;
  aoi: Staff;
  room: Room;
}>({
  site: [createSiteFixture(), { scope: 'file' }],
  ...CAST,
});

export const expectRefusal = (attempt: Promise<unknown>, code: RefusalCode) =>
  expect(attempt).rejects.toMatchObject({ code });
