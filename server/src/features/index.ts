import type { Mount } from '../http/router';
import { mountAdmin } from './admin/routes';
import { mountAudit } from './audit/routes';
import { mountAuth } from './auth/routes';
import { mountBookmarks } from './bookmarks/routes';
import { mountCirculars } from './circulars/routes';
import { mountFiles } from './files/routes';
import { mountMentions } from './mentions/routes';
import { mountMessages } from './messages/routes';
import { mountOperations } from './operations/routes';
import { mountPeople } from './people/routes';
import { mountPush } from './push/routes';
import { mountReactions } from './reactions/routes';
import { mountReceipts } from './receipts/routes';
import { mountRooms } from './rooms/routes';
import { mountRoster } from './roster/routes';
import { mountSearch } from './search/routes';
import { mountTranscripts } from './transcripts/routes';
import { mountWiki } from './wiki/routes';

export const FEATURES: Mount[] = [
  mountAdmin,
  mountAudit,
  mountAuth,
  mountBookmarks,
  mountCirculars,
  mountFiles,
  mountMentions,
  mountMessages,
  mountOperations,
  mountPeople,
  mountPush,
  mountReactions,
  mountReceipts,
  mountRooms,
  mountRoster,
  mountSearch,
  mountTranscripts,
  mountWiki,
];
