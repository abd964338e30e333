import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview, type InlineConfig } from 'vite';

const CONFIG_FILE = path.join(import.meta.dirname, '../../dev/preview/vite.config.ts');

/** Builds the preview and serves it on a free port. */
export async function startPreview(): Promise<{ url: string; stop: () => Promise<void> }> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'kerasma-preview-'));
  const config: InlineConfig = {
    configFile: CONFIG_FILE,
    logLevel: 'warn',
    build: { outDir, emptyOutDir: true, minify: false },
    // Each test routes its API requests itself, so none may reach the development API.
    preview: { port: 0, proxy: {} },
  };
  await build(config);
  const server = await preview(config);
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server reported no local URL');

  return {
    url,
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
