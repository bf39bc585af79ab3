import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app}/src/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: 'test/support/databases.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Test files share no module state, and loading the server once per worker halves the run time.
    isolate: false,
    retry: process.env.CI ? 1 : 0,
    restoreMocks: true,
    // Keeps the pools of all workers within PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    silent: 'passed-only',
  },
});
