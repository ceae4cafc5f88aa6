export const roomChannel = (roomId: string) => `room:${roomId}`;
export const userChannel = (userId: string) => `user:${userId}`;
export const municipalityChannel = (municipalityId: string) => `municipality:${municipalityId}`;
