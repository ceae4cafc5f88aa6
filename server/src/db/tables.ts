/** Every table's columns, as the migrations leave them. */

import type { AdminTables } from '../features/admin/tables';
import type { AuditTables } from '../features/audit/tables';
import type { AuthTables } from '../features/auth/tables';
import type { BookmarkTables } from '../features/bookmarks/tables';
import type { CircularTables } from '../features/circulars/tables';
import type { FileTables } from '../features/files/tables';
import type { MessageTables } from '../features/messages/tables';
import type { PeopleTables } from '../features/people/tables';
import type { PushTables } from '../features/push/tables';
import type { ReactionTables } from '../features/reactions/tables';
import type { ReceiptTables } from '../features/receipts/tables';
import type { RoomTables } from '../features/rooms/tables';
import type { SearchTables } from '../features/search/tables';
import type { WikiTables } from '../features/wiki/tables';

export interface Tables
  extends
    AdminTables,
    AuditTables,
    AuthTables,
    BookmarkTables,
    CircularTables,
    FileTables,
    MessageTables,
    PeopleTables,
    PushTables,
    ReactionTables,
    ReceiptTables,
    RoomTables,
    SearchTables,
    WikiTables {}
