import { wikiApi } from '@kairan/contract';

export const getWiki = (user, room) => user.call(wikiApi.get, { params: { id: room.id } });

export const saveWiki = (user, room, body, version = 0) =>
  user.call(wikiApi.save, { params: { id: room.id }, body: { body, version } });

/** Creates a cross-municipality room. `disableCrossContact` makes it read-only for `member`. */
export async function createCrossMunicipalityRoom(site) {
  const hostTown = await site.addTown('Midori City', { allowCrossContact: true });
  const guestTown = await site.addTown('Kawakita Town', { allowCrossContact: true });
  const owner = await hostTown.addStaff('Hana Tanaka');
  const member = await guestTown.addStaff('Daisuke Ito');
  const room = await owner.createRoom([member]);
  const disableCrossContact = () =>
    site.db
      .updateTable('municipalities')
      .set({ allowCrossContact: false })
      .where('id', '=', guestTown.id)
      .execute();
  return { room, owner, member, disableCrossContact };
}
