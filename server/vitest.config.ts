import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Tests create databases and start processes, which is slow on a busy machine.
  test: { testTimeout: 60_000, hookTimeout: 60_000 },
});
