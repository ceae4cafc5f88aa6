/** The expected outcomes that several rows of the access table share. */

import type { Endpoint, RefusalCode } from '@kairan/contract';
import type { RequestInput } from '../../../dev/requests/request';
import type { AccessFixture } from '../../support/accessFixture';
import { CALLERS, type CallerName } from './callers';

/** `filtered` is a success whose body contains none of the row's protected values. */
export type Outcome = 'ok' | 'filtered' | RefusalCode;
export type Outcomes = Record<CallerName, Outcome>;

export interface RowOptions {
  /** Distinguishes a second row of the same route. */
  variant?: string;
  /** Replaces the route's builder in dev/requests. */
  buildInput?(fixture: AccessFixture): RequestInput | Promise<RequestInput>;
  /** For a route that filters its response instead of refusing. */
  listProtectedValues?(fixture: AccessFixture): string[] | Promise<string[]>;
}

export type AccessRow = [endpoint: Endpoint, expected: Outcomes, options?: RowOptions];

export function expectForNonMembers(outcome: Outcome) {
  return {
    nonMember: outcome,
    nonMemberAdmin: outcome,
    foreignAdmin: outcome,
    partnerAdmin: outcome,
    exMember: outcome,
  };
}

/** For a record of the owner's that does not depend on membership. */
export function expectForOtherUsers(outcome: Outcome): Outcomes {
  return { ...SIGNED_IN, ...expectForNonMembers(outcome), member: outcome, exMember: 'ok' };
}

export const listRoomValues = ({ room }: AccessFixture) => [room.id, room.name];
export const listOwnerValues = ({ owner }: AccessFixture) => [
  owner.id,
  owner.email,
  owner.displayName,
];
export const listMunicipalityValues = (fixture: AccessFixture) => [
  fixture.town.id,
  ...listOwnerValues(fixture),
];

export const ANYONE = Object.fromEntries(
  Object.keys(CALLERS).map((callerName) => [callerName, 'ok']),
) as Outcomes;

export const SIGNED_IN: Outcomes = { ...ANYONE, signedOut: 'signed_out', suspended: 'signed_out' };

export const ADMINS: Outcomes = { ...SIGNED_IN, member: 'admins_only', nonMember: 'admins_only' };

export const ROOM_READERS: Outcomes = { ...SIGNED_IN, ...expectForNonMembers('room_not_found') };

export const ROOM_WRITERS: Outcomes = { ...ROOM_READERS, readOnly: 'room_read_only' };

export const LISTED_FOR_MEMBERS: Outcomes = { ...SIGNED_IN, ...expectForNonMembers('filtered') };

export const MESSAGE_READERS: Outcomes = {
  ...SIGNED_IN,
  ...expectForNonMembers('message_not_found'),
};
