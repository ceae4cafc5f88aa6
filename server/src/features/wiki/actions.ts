import {
  applyCheckboxChange,
  parseCheckboxLine,
  Refusal,
  splitWikiLines,
  truncateText,
  WIKI_LIMITS,
  type Wiki,
  type WikiCheckboxUpdate,
  type WikiHistoryEntry,
  type WikiRestoreRequest,
  type WikiUpdate,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom, requireWritable } from '../../access/rooms';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { roomChannel } from '../../realtime/channels';
import { loadCurrentWiki, loadWikiVersion } from './queries';

interface WikiChange {
  body: string;
  changeType: WikiHistoryEntry['changeType'];
  checkboxLabel?: string;
  restoredVersion?: number;
}

/** Runs `buildChange` under the room lock. An unchanged body adds no version and emits no event. */
async function appendVersion(
  context: Context,
  caller: Caller,
  roomId: string,
  buildChange: (current: Wiki, trx: Db) => WikiChange | Promise<WikiChange>,
): Promise<Wiki> {
  const { wiki, isChanged } = await context.db.transaction().execute(async (trx) => {
    requireWritable(await enterRoom(trx, caller, roomId, { lock: true }));
    const current = await loadCurrentWiki(trx, roomId);
    const change = await buildChange(current, trx);
    if (change.body === current.body) return { wiki: current, isChanged: false };

    await trx
      .insertInto('wikiVersions')
      .values({ ...change, roomId, version: current.version + 1, updatedBy: caller.id })
      .execute();
    return { wiki: await loadCurrentWiki(trx, roomId), isChanged: true };
  });
  if (isChanged) {
    context.realtime.emit(roomChannel(roomId), 'wiki:updated', { roomId, version: wiki.version });
  }
  return wiki;
}

function requireCurrentVersion(current: Wiki, version: number): void {
  if (version !== current.version) throw new Refusal('wiki_conflict', { current });
}

export function saveWiki(
  context: Context,
  caller: Caller,
  roomId: string,
  { body, version }: WikiUpdate,
): Promise<Wiki> {
  return appendVersion(context, caller, roomId, (current) => {
    requireCurrentVersion(current, version);
    return { body, changeType: 'edit' };
  });
}

export function setWikiCheckbox(
  context: Context,
  caller: Caller,
  roomId: string,
  { version, lineIndex, checked }: WikiCheckboxUpdate,
): Promise<Wiki> {
  return appendVersion(context, caller, roomId, async (current, trx) => {
    const base =
      version === current.version ? current : await loadWikiVersion(trx, roomId, version);
    const checkbox = parseCheckboxLine(splitWikiLines(base.body)[lineIndex] ?? '');
    if (!checkbox) throw new Refusal('wiki_checkbox_not_found');

    const body = applyCheckboxChange(current.body, { baseBody: base.body, lineIndex, checked });
    if (body === undefined) throw new Refusal('wiki_checkbox_changed', { current });

    return {
      body,
      changeType: checked ? 'check' : 'uncheck',
      checkboxLabel: truncateText(checkbox.suffix.trim(), WIKI_LIMITS.checkboxLabelLength),
    };
  });
}

export function restoreWikiVersion(
  context: Context,
  caller: Caller,
  roomId: string,
  { version, restoredVersion }: WikiRestoreRequest,
): Promise<Wiki> {
  return appendVersion(context, caller, roomId, async (current, trx) => {
    requireCurrentVersion(current, version);
    const { body } = await loadWikiVersion(trx, roomId, restoredVersion);
    return { body, changeType: 'restore', restoredVersion };
  });
}
