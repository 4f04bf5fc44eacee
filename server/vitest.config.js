import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    isolate: false,
    // A worker runs up to three servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 180_000,
    restoreMocks: true,
  },
});
