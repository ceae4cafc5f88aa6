import type { FastifyReply } from 'fastify';
import type { CircularBoard, Language } from '@kairan/contract';
import { createCsvTimeFormatter, streamCsv } from '../../http/csv';
import { createTranslator } from '../../i18n/translate';
import { getDisplayName } from '../people/names';

const translate = createTranslator({
  en: {
    name: 'Name',
    department: 'Department',
    municipality: 'Municipality',
    state: 'Status',
    answer: 'Answer',
    confirmedAt: 'Confirmed at ({{timeZone}})',
    readAt: 'Read at ({{timeZone}})',
    note: 'Note',
    confirmed: 'Confirmed',
    read: 'Read but not confirmed',
    unread: 'Unread',
    removed: 'Account removed',
    suspended: 'Suspended',
    left: 'Left the room',
    readOnly: 'Read-only access',
  },
  ja: {
    name: '氏名',
    department: '部署',
    municipality: '自治体',
    state: '状況',
    answer: '回答',
    confirmedAt: '確認日時（{{timeZone}}）',
    readAt: '既読日時（{{timeZone}}）',
    note: '備考',
    confirmed: '確認済み',
    read: '既読・未確認',
    unread: '未読',
    removed: 'アカウント削除済み',
    suspended: '利用停止中',
    left: 'ルームから退出',
    readOnly: '閲覧のみ',
  },
});

const COLUMNS = [
  'name',
  'department',
  'municipality',
  'state',
  'answer',
  'confirmedAt',
  'readAt',
  'note',
] as const;

export function exportBoard(
  { message, recipients }: CircularBoard,
  { language, timeZone }: { language: Language; timeZone: string },
  reply: FastifyReply,
) {
  const formatTime = createCsvTimeFormatter(timeZone);
  return streamCsv(reply, {
    fileName: `kairan-circular-${message.seq}.csv`,
    header: COLUMNS.map((column) => translate(language, column, { timeZone })),
    rows: recipients.map(({ user, state, choice, confirmedAt, readAt, unavailableReason }) => [
      getDisplayName(user, language),
      user.department,
      user.municipalityName,
      translate(language, state),
      choice === null ? null : (message.circular.choices[choice] ?? null),
      confirmedAt && formatTime(confirmedAt),
      readAt && formatTime(readAt),
      unavailableReason && translate(language, unavailableReason),
    ]),
  });
}
