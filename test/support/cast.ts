/** Fixtures for Vitest and Playwright alike. Hana administers, and owns a room with Ken but not Aoi. */

export const CAST = {
  town: async ({ site }, provide) => provide(await site.addTown()),
  hana: async ({ town }, provide) =>
    provide(await town.addStaff('Hana Tanaka', { department: 'Tax Division', role: 'admin' })),
  ken: async ({ town }, provide) =>
    provide(await town.addStaff('Ken Sato', { department: 'Disaster Prevention' })),
  aoi: async ({ town }, provide) =>
    provide(await town.addStaff('Aoi Mori', { department: 'Welfare' })),
  room: async ({ hana, ken }, provide) => provide(await hana.createRoom([ken])),
};
