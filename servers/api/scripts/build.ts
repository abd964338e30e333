import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/server.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  // The shared workspace is TypeScript source, so it is the one package that goes into the bundle.
  alias: {
    '@kerasma/shared': '../../apps/shared/src/index.ts',
    '@kerasma/shared/schemas': '../../apps/shared/src/schemas/index.ts',
  },
  logLevel: 'info',
});

// The server finds these directories relative to import.meta.url, which is now the bundle's.
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
await cp('src/services/sharePage/templates', 'dist/templates', { recursive: true });
