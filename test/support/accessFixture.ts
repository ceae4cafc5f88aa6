/** A municipality with one closed room, and the users who may or may not reach it. */

import { adminApi } from '@kairan/contract';
import { insertMessage, type Scenario } from '../../dev/requests/scenario';
import { addMembers } from './roomRequests';
import { PASSWORD, type Site, type Staff } from './site';

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

export async function createAccessFixture(site: Site) {
  const town = await site.addTown('Midori City', { allowCrossContact: true });
  const owner = await town.addStaff(`Owner ${town.domain}`, { role: 'admin' });
  const room = await owner.createRoom([], { name: `Room ${town.domain}` });
  const scenario: Scenario = {
    url: site.url,
    db: site.db,
    settings: site.context.settings,
    user: owner,
    accessToken: owner.accessToken,
    password: PASSWORD,
    roomId: room.id,
  };
  await insertMessage(scenario);

  return {
    site,
    town,
    owner,
    room,
    scenario,

    async addMember() {
      const member = await town.addStaff('Ken Sato');
      await addMembers(owner, room, [member]);
      return member;
    },

    async addForeignAdmin({ allowCrossContact }: { allowCrossContact: boolean }) {
      const foreignTown = await site.addTown('Aoba Town', { allowCrossContact });
      return foreignTown.addStaff('Yui Ito', { role: 'admin' });
    },

    async suspendUser({ id }: Staff) {
      const admin = await town.addStaff('Hana Tanaka', { role: 'admin' });
      await admin.call(adminApi.updateUser, { params: { id }, body: { status: 'suspended' } });
    },
  };
}
