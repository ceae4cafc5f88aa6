/** Creates a room of two municipalities. `disableCrossContact` makes it read-only for one of them. */
export async function createExternalRoom(site) {
  const hostMunicipality = await site.addTown('Midori City', { allowCrossContact: true });
  const guestMunicipality = await site.addTown('Aoba Town', { allowCrossContact: true });
  const owner = await hostMunicipality.addStaff('Hana Tanaka');
  const guest = await guestMunicipality.addStaff('Daisuke Ito');
  const room = await owner.createRoom([guest]);
  const disableCrossContact = ({ municipalityId }) =>
    site.db
      .updateTable('municipalities')
      .set({ allowCrossContact: false })
      .where('id', '=', municipalityId)
      .execute();
  return { hostMunicipality, guestMunicipality, owner, guest, room, disableCrossContact };
}
