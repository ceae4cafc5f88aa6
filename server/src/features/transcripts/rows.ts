/** The header and the rows of a transcript. */

import type { Language, Person } from '@kairan/contract';
import type { Db } from '../../db/database';
import { createCsvTimeFormatter, type CsvRow } from '../../http/csv';
import { createTranslator } from '../../i18n/translate';
import { findAttachments } from '../files/queries';
import { getDisplayName } from '../people/names';
import { findPeople } from '../people/queries';
import { listTranscriptMessages } from './queries';

const PAGE_SIZE = 1000;

const translate = createTranslator({
  en: {
    seq: 'No.',
    sentAt: 'Sent ({{timeZone}})',
    sender: 'Sender',
    department: 'Department',
    municipality: 'Municipality',
    text: 'Message',
    quotedSeq: 'Quotes No.',
    files: 'Files',
    editedAt: 'Edited ({{timeZone}})',
    note: 'Note',
    messageDeleted: 'Message deleted',
    fileDeleted: 'File deleted',
  },
  ja: {
    seq: '番号',
    sentAt: '送信日時（{{timeZone}}）',
    sender: '送信者',
    department: '部署',
    municipality: '自治体',
    text: 'メッセージ',
    quotedSeq: '引用元の番号',
    files: 'ファイル',
    editedAt: '編集日時（{{timeZone}}）',
    note: '備考',
    messageDeleted: 'メッセージは削除されました',
    fileDeleted: 'ファイルは削除されました',
  },
});

const COLUMNS = [
  'seq',
  'sentAt',
  'sender',
  'department',
  'municipality',
  'text',
  'quotedSeq',
  'files',
  'editedAt',
  'note',
] as const;

interface TranscriptOptions {
  roomId: string;
  startSeq: number;
  /** Exclusive. */
  endSeq: number;
  language: Language;
  timeZone: string;
}

export function getTranscriptHeader({ language, timeZone }: TranscriptOptions): string[] {
  return COLUMNS.map((column) => translate(language, column, { timeZone }));
}

async function readRows(db: Db, options: TranscriptOptions): Promise<CsvRow[]> {
  const { roomId, startSeq, endSeq, language, timeZone } = options;
  const formatTime = createCsvTimeFormatter(timeZone);
  const messages = await listTranscriptMessages(db, roomId, startSeq, endSeq);
  const senderIds = messages.map(({ senderId }) => senderId);
  const fileIds = messages.flatMap(({ attachmentIds }) => attachmentIds);
  const senders = new Map((await findPeople(db, senderIds)).map((user) => [user.id, user]));
  const files = new Map((await findAttachments(db, fileIds)).map((file) => [file.id, file]));
  const getFileName = (id: string) => files.get(id)?.fileName || translate(language, 'fileDeleted');

  return messages.map((message) => {
    const sender = senders.get(message.senderId) as Person;
    return [
      message.seq,
      formatTime(message.createdAt),
      getDisplayName(sender, language),
      sender.department,
      sender.municipalityName,
      message.text,
      message.quotedSeq,
      message.attachmentIds.map(getFileName).join('\n'),
      message.editedAt && formatTime(message.editedAt),
      message.deleted ? translate(language, 'messageDeleted') : null,
    ];
  });
}

export async function* generateTranscriptRows(db: Db, options: TranscriptOptions) {
  for (let startSeq = options.startSeq; startSeq < options.endSeq; startSeq += PAGE_SIZE) {
    const endSeq = Math.min(startSeq + PAGE_SIZE, options.endSeq);
    yield* await readRows(db, { ...options, startSeq, endSeq });
  }
}
