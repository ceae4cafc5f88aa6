import type { Generated } from 'kysely';
import type { FileGroup, User } from '@kairan/contract';

export interface PeopleTables {
  municipalities: {
    id: Generated<string>;
    name: string;
    allowCrossContact: Generated<boolean>;
    allowedFileTypes: Generated<FileGroup[]>;
    maxFileSizeMb: Generated<number>;
    createdAt: Generated<string>;
  };
  users: {
    id: Generated<string>;
    municipalityId: string;
    /** Null once the user is removed, which frees the address. */
    email: string | null;
    displayName: string;
    department: string;
    searchKey: string;
    iconUrl: string | null;
    role: Generated<User['role']>;
    status: Generated<User['status']>;
    passwordHash: string | null;
    failedSignIns: Generated<number>;
    nextSignInAt: string | null;
    storageUsedBytes: Generated<number>;
    createdAt: Generated<string>;
  };
}
