import type { Mount } from '../../http/router';
import { renameMentionsJob } from './renameJob';

/** Mentions are a field of a message, so this feature has a job and no route. */
export const mountMentions: Mount = (_route, context) =>
  context.jobs.work(renameMentionsJob, context);
