import type { FastifyRequest } from 'fastify';
import { BYTES_PER_MB, Refusal, ROSTER_LIMITS, rosterApi } from '@kairan/contract';
import { streamCsv } from '../../http/csv';
import { readFileBuffer } from '../../http/multipart';
import type { Mount } from '../../http/router';
import { toActor } from '../admin/transaction';
import { importRoster } from './actions';
import { ROSTER_COLUMNS } from './header';
import { translateHeading } from './messages';
import { getMailProgress } from './queries';

function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const sizeRefusal = new Refusal('roster_too_large', ROSTER_LIMITS);
  return readFileBuffer(request, ROSTER_LIMITS.fileSizeMB * BYTES_PER_MB, sizeRefusal);
}

export const mountRoster: Mount = (route, context) => {
  route(rosterApi.getTemplate, async ({ language, reply }) =>
    streamCsv(reply, {
      fileName: 'kairan-roster.csv',
      header: ROSTER_COLUMNS.map((column) => translateHeading(language, column)),
      rows: [],
    }),
  );
  route(rosterApi.getMailProgress, ({ caller, query }) =>
    getMailProgress(context.db, caller.municipalityId, query.importedAt),
  );
  route(rosterApi.importRoster, async ({ caller, query, language, request }) => {
    const bytes = await readUploadedFile(request);
    return importRoster(context, toActor(caller), bytes, { apply: query.apply, language });
  });
};
