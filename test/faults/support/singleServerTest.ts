/** Vitest's `test`, with one production server process for the file. */

import { test as baseTest } from 'vitest';
import { createDeploymentFixture } from './deployment';

export const test = baseTest.extend({
  deployment: [createDeploymentFixture(), { scope: 'file' }],
  server: [
    async ({ deployment }, provide) => provide(await deployment.startServer()),
    { scope: 'file', auto: true },
  ],
});
