import { buffer } from 'node:stream/consumers';
import type { FastifyRequest } from 'fastify';
import { Refusal, ROSTER_LIMITS, rosterApi } from '@kairan/contract';
import { streamCsv } from '../../http/csv';
import type { Mount } from '../../http/router';
import { toActor } from '../admin/transaction';
import { importRoster } from './actions';
import { ROSTER_COLUMNS } from './header';
import { translateHeading } from './messages';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ limits: { fileSize: ROSTER_LIMITS.fileSizeMB * 1024 * 1024 } });
  if (!part) throw new Refusal('invalid_request', { problem: 'file: Expected a multipart file' });
  const bytes = await buffer(part.file);
  if (part.file.truncated) throw new Refusal('roster_too_large', ROSTER_LIMITS);
  return bytes;
}

export const mountRoster: Mount = (route, context) => {
  route(rosterApi.getTemplate, async ({ language, reply }) =>
    streamCsv(reply, {
      fileName: 'kairan-roster.csv',
      header: ROSTER_COLUMNS.map((column) => translateHeading(language, column)),
      rows: [],
    }),
  );
  route(rosterApi.importRoster, async ({ caller, query, language, request }) => {
    const bytes = await readUploadedFile(request);
    return importRoster(context, toActor(caller), bytes, { apply: query.apply, language });
  });
};
