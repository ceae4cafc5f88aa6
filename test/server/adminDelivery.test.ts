/** Administration against an SMTP server that can be down and a recording push gateway. */

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { adminApi, authApi, pushApi } from '@kairan/contract';
import { startSmtpInbox } from '../../dev/mailbox/smtpInbox';
import { inviteUser, suspendUser } from '../support/adminRequests';
import { freePort, PASSWORD, startSite, type Site } from '../support/site';

const pushedUserIds: string[] = [];
let site: Site;
let smtpPort: number;

beforeAll(async () => {
  smtpPort = await freePort();
  site = await startSite({
    environment: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` },
    pushGateway: {
      async sendNotification(recipients) {
        pushedUserIds.push(...recipients.map(({ userId }) => userId));
      },
    },
  });
});
afterAll(() => site.stop());

test('an invitation shows as failed while SMTP is down and is delivered once it is up', async () => {
  const town = await site.addTown();
  const hana = await town.addStaff('Hana Tanaka', { role: 'admin' });
  const { id } = await inviteUser(hana, `yui@${town.domain}`);
  const listFailed = async () =>
    (await hana.call(adminApi.listUsers, { query: { filter: 'mailFailed' } })).items;
  await expect.poll(listFailed).toMatchObject([{ id, invitationStatus: 'failed' }]);

  const inbox = await startSmtpInbox(smtpPort);
  onTestFinished(inbox.stop);

  await expect.poll(listFailed, { interval: 200 }).toEqual([]);
  const code = /code=(\w+)/.exec(inbox.mails[0].text)[1];
  const grant = await site.guest.call(authApi.setPassword, { body: { code, password: PASSWORD } });
  expect(grant.user.id).toBe(id);
});

test('a user suspended while connected receives no event and no push for a later message', async () => {
  const town = await site.addTown();
  const hana = await town.addStaff('Hana Tanaka', { role: 'admin' });
  const [ken, aoi] = [await town.addStaff('Ken Sato'), await town.addStaff('Aoi Mori')];
  const room = await hana.createRoom([ken, aoi]);
  for (const user of [ken, aoi])
    await user.call(pushApi.registerDevice, { body: { token: user.id, platform: 'ios' } });
  const connection = await ken.connect();

  await suspendUser(hana, ken);
  await hana.send(room.id, 'Confidential');

  await expect.poll(() => pushedUserIds).toEqual([aoi.id]);
  await expect.poll(() => connection.socket.connected).toBe(false);
  expect(connection.heard('message:new')).toEqual([]);
});
