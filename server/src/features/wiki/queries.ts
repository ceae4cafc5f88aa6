import {
  Refusal,
  WIKI_LIMITS,
  type List,
  type Wiki,
  type WikiHistoryEntry,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom } from '../../access/rooms';
import type { Db } from '../../db/database';
import { pageOf } from '../../db/paging';
import { selectPeople } from '../people/queries';

const EMPTY_WIKI = { body: '', version: 0, updatedBy: null, updatedAt: null, editor: null };

/** The versions of `roomId`, newest first, each joined with its editor's columns. */
function selectVersions(db: Db, roomId: string) {
  return selectPeople(db)
    .innerJoin('wikiVersions', 'wikiVersions.updatedBy', 'users.id')
    .select(['wikiVersions.version', 'wikiVersions.updatedAt'])
    .where('wikiVersions.roomId', '=', roomId)
    .orderBy('wikiVersions.version', 'desc');
}

async function findFirstWiki(query: ReturnType<typeof selectVersions>): Promise<Wiki | undefined> {
  const row = await query.select(['roomId', 'body']).limit(1).executeTakeFirst();
  if (!row) return undefined;
  const { roomId, body, version, updatedAt, ...editor } = row;
  return { roomId, body, version, updatedAt, updatedBy: editor.id, editor };
}

/** Performs no access check. */
export async function loadCurrentWiki(db: Db, roomId: string): Promise<Wiki> {
  return (await findFirstWiki(selectVersions(db, roomId))) ?? { roomId, ...EMPTY_WIKI };
}

/** Performs no access check. */
export async function loadWikiVersion(db: Db, roomId: string, version: number): Promise<Wiki> {
  const wiki = await findFirstWiki(
    selectVersions(db, roomId).where('wikiVersions.version', '=', version),
  );
  if (!wiki) throw new Refusal('wiki_version_not_found');
  return wiki;
}

export async function getWiki(db: Db, caller: Caller, roomId: string): Promise<Wiki> {
  await enterRoom(db, caller, roomId);
  return loadCurrentWiki(db, roomId);
}

export async function getWikiVersion(
  db: Db,
  caller: Caller,
  roomId: string,
  version: number,
): Promise<Wiki> {
  await enterRoom(db, caller, roomId);
  return loadWikiVersion(db, roomId, version);
}

/** `cursor` is the last version of the previous page. */
export async function listWikiVersions(
  db: Db,
  caller: Caller,
  roomId: string,
  cursor: number | undefined,
): Promise<List<WikiHistoryEntry>> {
  await enterRoom(db, caller, roomId);
  let query = selectVersions(db, roomId)
    .select(['changeType', 'checkboxLabel', 'restoredVersion'])
    .limit(WIKI_LIMITS.historyPageSize + 1);
  if (cursor !== undefined) query = query.where('wikiVersions.version', '<', cursor);

  const entries = (await query.execute()).map(
    ({ version, updatedAt, changeType, checkboxLabel, restoredVersion, ...editor }) => ({
      version,
      updatedAt,
      updatedBy: editor.id,
      editor,
      changeType,
      checkboxLabel,
      restoredVersion,
    }),
  );
  return pageOf(entries, WIKI_LIMITS.historyPageSize, ({ version }) => String(version));
}
