import type { FastifyReply } from 'fastify';
import {
  isOperatorEntry,
  type AuditCategory,
  type AuditUser,
  type Language,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Db } from '../../db/database';
import { createCsvTimeFormatter, streamCsv } from '../../http/csv';
import { createTranslator } from '../../i18n/translate';
import { getDisplayName } from '../people/names';
import { recordAuditEntry } from './actions';
import { listAuditEntries } from './queries';

const EXPORT_PAGE_SIZE = 2000;

const translate = createTranslator({
  en: {
    time: 'Time ({{timeZone}})',
    action: 'Action',
    actor: 'By',
    actorEmail: 'By (email)',
    actorId: 'By (user ID)',
    target: 'User',
    targetEmail: 'User (email)',
    targetId: 'User (user ID)',
    details: 'Details',
    operator: 'Server operator',
  },
  ja: {
    time: '日時（{{timeZone}}）',
    action: '操作',
    actor: '実行者',
    actorEmail: '実行者のメールアドレス',
    actorId: '実行者のユーザーID',
    target: '対象者',
    targetEmail: '対象者のメールアドレス',
    targetId: '対象者のユーザーID',
    details: '詳細',
    operator: 'サーバー運用者',
  },
});

const COLUMNS = [
  'time',
  'action',
  'actor',
  'actorEmail',
  'actorId',
  'target',
  'targetEmail',
  'targetId',
  'details',
] as const;

interface ExportOptions {
  category: AuditCategory;
  timeZone: string;
  language: Language;
}

function formatUserCells(user: AuditUser | null, language: Language): string[] {
  if (!user) return ['', '', ''];
  return [getDisplayName(user, language), user.email, user.id];
}

async function* generateRows(db: Db, municipalityId: string, options: ExportOptions) {
  const { category, timeZone, language } = options;
  const query = { municipalityId, category, language, pageSize: EXPORT_PAGE_SIZE };
  const formatTime = createCsvTimeFormatter(timeZone);
  const operatorCells = [translate(language, 'operator'), '', ''];

  let cursor: string | undefined;
  do {
    const page = await listAuditEntries(db, { ...query, cursor });
    for (const entry of page.items) {
      yield [
        formatTime(entry.createdAt),
        entry.actionText,
        ...(isOperatorEntry(entry) ? operatorCells : formatUserCells(entry.actor, language)),
        ...formatUserCells(entry.target, language),
        entry.detailLines.join('; '),
      ];
    }
    cursor = page.next ?? undefined;
  } while (cursor);
}

export async function exportAuditLog(
  db: Db,
  { id: actorId, municipalityId }: Caller,
  options: ExportOptions,
  reply: FastifyReply,
) {
  const { language, timeZone } = options;
  await recordAuditEntry(db, { municipalityId, actorId, action: 'audit_log_exported' });
  return streamCsv(reply, {
    fileName: 'kairan-audit-log.csv',
    header: COLUMNS.map((column) => translate(language, column, { timeZone })),
    rows: generateRows(db, municipalityId, options),
  });
}
