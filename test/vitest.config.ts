import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{unit,server,sync,faults}/**/*.test.ts'],
    // The tests mostly wait on I/O. More workers could exceed PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Generous, because no test here asserts a speed.
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000, interval: 25 } },
  },
});
