import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'api',
    // Each file builds its own app on its own database, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
