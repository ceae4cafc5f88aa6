import type { FastifyReply } from 'fastify';
import type { Language, TranscriptRange } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom, requireOwner } from '../../access/rooms';
import type { Db } from '../../db/database';
import { createCsvTimeFormatter, streamCsv } from '../../http/csv';
import { recordAuditEntry } from '../audit/actions';
import { findFirstSeq } from './queries';
import { generateTranscriptRows, getTranscriptHeader } from './rows';

interface ExportRequest extends TranscriptRange {
  roomId: string;
  language: Language;
}

export async function exportTranscript(
  db: Db,
  caller: Caller,
  { roomId, from, to, timeZone, language }: ExportRequest,
  reply: FastifyReply,
) {
  const room = await enterRoom(db, caller, roomId);
  requireOwner(room, caller);

  const formatTime = createCsvTimeFormatter(timeZone);
  const getLocalDate = (timestamp: string) => formatTime(timestamp).slice(0, 'YYYY-MM-DD'.length);
  const [startSeq, endSeq] = await Promise.all([
    findFirstSeq(db, room, (createdAt) => getLocalDate(createdAt) >= from),
    findFirstSeq(db, room, (createdAt) => getLocalDate(createdAt) > to),
  ]);

  await recordAuditEntry(db, {
    municipalityId: caller.municipalityId,
    actorId: caller.id,
    action: 'transcript_exported',
    details: { roomName: room.name ?? '', period: `${from} – ${to} (${timeZone})` },
  });
  const options = { roomId, startSeq, endSeq, language, timeZone };
  return streamCsv(reply, {
    fileName: `kairan-transcript-${from}-${to}.csv`,
    header: getTranscriptHeader(options),
    rows: generateTranscriptRows(db, options),
  });
}
