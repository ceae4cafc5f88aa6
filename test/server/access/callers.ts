/**
 * The columns of the access table. Each function runs after the request has been built for the
 * owner, and returns the user who sends it.
 */

import type { AccessFixture } from '../../support/accessFixture';
import { updatePolicies } from '../../support/adminRequests';
import { addMembers, leaveRoom } from '../../support/roomRequests';

export const CALLERS = {
  /** An administrator who owns the room and everything that the request names. */
  owner: async ({ owner }) => owner,

  signedOut: async ({ site }) => ({ ...site.guest, accessToken: undefined }),

  member: (fixture) => fixture.addMember(),

  nonMember: ({ town }) => town.addStaff('Aoi Mori'),

  nonMemberAdmin: ({ town }) => town.addStaff('Aoi Mori', { role: 'admin' }),

  /** Of a municipality with cross-municipality contact off. */
  foreignAdmin: (fixture) => fixture.addForeignAdmin({ allowCrossContact: false }),

  /** Of a municipality with cross-municipality contact on. */
  partnerAdmin: (fixture) => fixture.addForeignAdmin({ allowCrossContact: true }),

  /** The owner, after leaving the room. */
  async exMember({ owner, room, addMember }) {
    await addMember();
    await leaveRoom(owner, room);
    return owner;
  },

  /** The owner, with a token issued before the suspension. */
  async suspended({ owner, suspendUser }) {
    await suspendUser(owner);
    return owner;
  },

  /** The owner, after adding an outsider and turning cross-municipality contact off. */
  async readOnly({ owner, room, addForeignAdmin }) {
    await addMembers(owner, room, [await addForeignAdmin({ allowCrossContact: true })]);
    await updatePolicies(owner, { allowCrossContact: false });
    return owner;
  },
} satisfies Record<string, (fixture: AccessFixture) => Promise<unknown>>;

export type CallerName = keyof typeof CALLERS;

/** Each group shares a fixture, in order. A caller that reduces the owner's access comes last. */
export const CALLER_GROUPS: CallerName[][] = [
  [
    'signedOut',
    'foreignAdmin',
    'partnerAdmin',
    'nonMember',
    'nonMemberAdmin',
    'member',
    'owner',
    'suspended',
  ],
  ['exMember'],
  ['readOnly'],
];
