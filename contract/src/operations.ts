import * as z from 'zod';
import { endpoint } from './common/endpoint';

export const operationsApi = {
  health: endpoint({
    method: 'GET',
    path: '/healthz',
    summary: 'Answers 200 while the server can serve',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok') }),
  }),
};
