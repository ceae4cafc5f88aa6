/** Each migration is one SQL script. They run in this order, in one transaction, at start. */

import accounts from './0001-accounts';
import conversations from './0002-conversations';
import files from './0003-files';
import wiki from './0004-wiki';
import bookmarks from './0005-bookmarks';
import push from './0006-push';
import admin from './0007-admin';
import search from './0008-search';
import operations from './0009-operations';
import circulars from './0010-circulars';
import mentions from './0011-mentions';
import reactions from './0012-reactions';

export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accounts,
  '0002-conversations': conversations,
  '0003-files': files,
  '0004-wiki': wiki,
  '0005-bookmarks': bookmarks,
  '0006-push': push,
  '0007-admin': admin,
  '0008-search': search,
  '0009-operations': operations,
  '0010-circulars': circulars,
  '0011-mentions': mentions,
  '0012-reactions': reactions,
};
