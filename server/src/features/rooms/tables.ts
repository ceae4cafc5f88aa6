import type { Generated, GeneratedAlways } from 'kysely';
import type { Room } from '@kairan/contract';

export interface RoomTables {
  rooms: {
    id: Generated<string>;
    kind: Room['kind'];
    name: string | null;
    description: Generated<string>;
    /** Name and description, folded for search. */
    searchKey: Generated<string>;
    visibility: Generated<Room['visibility']>;
    ownerId: string;
    /** A direct chat's two users, sorted, so that a unique index allows one chat for them. */
    directPair: string[] | null;
    hostMunicipalityId: string;
    municipalityIds: string[];
    memberCount: Generated<number>;
    detailsRev: Generated<number>;
    lastSeq: Generated<number>;
    rev: Generated<number>;
    lastMessageAt: Generated<string>;
    createdAt: Generated<string>;
  };
  memberships: {
    roomId: string;
    userId: string;
    muted: Generated<boolean>;
    lastReadMessageSeq: Generated<number>;
    joinedAtSeq: Generated<number>;
    joinOrder: GeneratedAlways<number>;
    joinedAt: Generated<string>;
  };
}
