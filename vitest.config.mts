import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { projects: ['{apps/shared,servers/api,dev}/vitest.config.ts'] },
});
