import type { Mount } from '../../http/router';
import { renameMentionsJob } from './renameJob';

/** Mentions travel inside messages, so this feature has a job and no route. */
export const mountMentions: Mount = (_route, context) =>
  context.jobs.work(renameMentionsJob, context);
