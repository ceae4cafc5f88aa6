import { adminApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { inviteUser } from './actions';
import { mailInvitation } from './invitationMail';

export const mountAdmin: Mount = async (route, context) => {
  route(adminApi.invite, ({ caller, body }) => inviteUser(context, caller, body));
  await context.jobs.work(mailInvitation, context);
};
