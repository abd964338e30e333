import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/server.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The shared workspace's own tsconfig extends React Native's, which a server does not install.
  tsconfig: 'tsconfig.json',
  // The shared workspace is TypeScript source, so it goes into the bundle, with what only it depends on.
  external: Object.keys(packageJson.dependencies).filter(name => name !== '@kerasma/shared'),
  logLevel: 'info',
});

// The server finds these directories relative to import.meta.url, which is now the bundle's.
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
await cp('src/services/sharePage/templates', 'dist/templates', { recursive: true });
