/** Query keys that socket events reach. A feature may hang keys of its own under any of them. */

export const queryKeys = {
  me: ['me'],
  rooms: ['rooms'],
  person: (userId: string) => ['person', userId],
  /** Stale whenever a person or a policy changes. */
  peopleLists: ['people-lists'],
  /** Lists that show messages from many rooms. Stale when a message changes or a room is lost. */
  excerpts: ['excerpts'],
  bookmarks: ['excerpts', 'bookmarks'],
  pendingCirculars: ['pending-circulars'],

  /** Everything under it is erased when the user stops being a member. */
  room: (roomId: string) => ['room', roomId],
  timeline: (roomId: string) => ['room', roomId, 'timeline'],
  members: (roomId: string) => ['room', roomId, 'members'],
  receipts: (roomId: string) => ['room', roomId, 'receipts'],
  circular: (roomId: string, messageId: string) => ['room', roomId, 'circular', messageId],
  /** Under `receipts`, because a board also changes when members read, leave or are suspended. */
  board: (roomId: string, messageId: string) => ['room', roomId, 'receipts', 'board', messageId],
  reactors: (roomId: string, messageId: string) => ['room', roomId, 'reactors', messageId],
  wiki: (roomId: string) => ['room', roomId, 'wiki'],
  files: (roomId: string) => ['room', roomId, 'files'],
};

/** Whether the query lists members of a room together with their names. */
export function isMemberListKey([scope, , list]: readonly unknown[]): boolean {
  return scope === 'room' && (list === 'members' || list === 'receipts' || list === 'reactors');
}
