import { circularsApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { createAnswerHandler } from './answers';
import { exportBoard } from './csvExport';
import { reminderMailJob } from './notifications';
import { getBoard, getStatus, listPendingCirculars } from './queries';
import { deadlineReminderJob, sendReminder } from './reminders';

export const mountCirculars: Mount = async (route, context) => {
  const { db, jobs } = context;
  const handleAnswer = createAnswerHandler(context);

  route(circularsApi.listPending, async ({ caller }) => ({
    items: await listPendingCirculars(db, caller),
    next: null,
  }));
  route(circularsApi.getStatus, ({ caller, params }) => getStatus(db, caller, params.id));
  route(circularsApi.confirm, ({ caller, params, body }) => handleAnswer(caller, params.id, body));
  route(circularsApi.getBoard, ({ caller, params }) => getBoard(db, caller, params.id));
  route(circularsApi.exportBoard, async ({ caller, params, query, language, reply }) =>
    exportBoard(await getBoard(db, caller, params.id), { ...query, language }, reply),
  );
  route(circularsApi.sendReminder, ({ caller, params }) =>
    sendReminder(context, caller, params.id),
  );

  await jobs.work(reminderMailJob, context);
  await jobs.work(deadlineReminderJob, context);
};
