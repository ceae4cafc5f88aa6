import { messagesApi, outgoingMessage } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { deleteMessage, editMessage } from './actions';
import { getMessagePage } from './queries';
import { createSender } from './sending';

export const mountMessages: Mount = (route, context) => {
  const send = createSender(context);
  context.realtime.handle('message:send', outgoingMessage, async (caller, outgoing) => ({
    message: await send(caller.id, outgoing),
  }));

  route(messagesApi.page, ({ caller, params, query }) =>
    getMessagePage(context.db, caller, params.id, query),
  );
  route(messagesApi.edit, ({ caller, params, body }) =>
    editMessage(context, caller, params.id, body),
  );
  route(messagesApi.remove, ({ caller, params }) => deleteMessage(context, caller, params.id));
};
